import { sendApiRequest } from '@/api';
import { getToday } from '@/format';
import type { OfflineThunk } from '@/offline';

/** Downloads the account's archive and opens the share sheet. */
export function shareExport(): OfflineThunk {
  return async (dispatch, _getState, { apiClient, apiUrl, fileSharer }) => {
    // The native download cannot refresh an expired access token; this request does.
    const { error } = await dispatch(sendApiRequest({ url: '/me' }));
    if (error) throw error;
    const archive = {
      url: `${apiUrl}/me/export`,
      headers: { Authorization: `Bearer ${apiClient.getAccessToken()}` },
      mimeType: 'application/zip',
    };
    await fileSharer.shareRemoteFile(archive, `soglia-${getToday()}.zip`);
  };
}
