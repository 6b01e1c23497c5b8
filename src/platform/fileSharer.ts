import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileContent } from './uploadEncoder';

interface RemoteFile {
  url: string;
  headers: Record<string, string>;
  mimeType: string;
}

export interface FileSharer {
  /** Opens the share sheet for `file`, and resolves when the sheet closes. */
  shareFile(file: FileContent, fileName: string): Promise<void>;
  /** Like `shareFile`, for a download of any size: it goes to disk without entering memory. */
  shareRemoteFile(file: RemoteFile, fileName: string): Promise<void>;
}

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|#%]/g;

/**
 * The share sheet reads a file on disk. On Android the receiving app may read it after the sheet
 * has closed, so the copy stays there until the next share or launch.
 */
export function createDeviceFileSharer(): FileSharer {
  const shareDirectory = new Directory(Paths.cache, 'shared-files');

  function deleteCopies(): void {
    if (shareDirectory.exists) shareDirectory.delete();
  }

  async function shareCopy(
    fileName: string,
    mimeType: string,
    writeCopy: (copy: File) => unknown,
  ): Promise<void> {
    deleteCopies();
    shareDirectory.create();
    const copy = new File(shareDirectory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    try {
      await writeCopy(copy);
      await shareAsync(copy.uri, { mimeType });
    } finally {
      if (Platform.OS === 'ios') deleteCopies();
    }
  }

  deleteCopies();
  return {
    shareFile: ({ base64, mimeType }, fileName) =>
      shareCopy(fileName, mimeType, (copy) => copy.write(base64, { encoding: 'base64' })),
    shareRemoteFile: ({ url, headers, mimeType }, fileName) =>
      shareCopy(fileName, mimeType, (copy) => File.downloadFileAsync(url, copy, { headers })),
  };
}
