import type { FileSharer } from '@/platform';

import { createBlob } from './blob';

export function downloadBlob(blob: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A download stands in for the share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile(file, fileName) {
    downloadBlob(createBlob(file), fileName);
  },

  async shareRemoteFile({ url, headers }, fileName) {
    const response = await fetch(url, { headers });
    if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}.`);
    downloadBlob(await response.blob(), fileName);
  },
};
