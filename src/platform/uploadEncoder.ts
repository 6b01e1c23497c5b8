import { Directory, File, Paths } from 'expo-file-system';
import { v4 as generateUuid } from 'uuid';

/** A file in memory, in a form that encrypted storage can hold. */
export interface FileContent {
  base64: string;
  mimeType: string;
}

export interface UploadEncoder {
  /** Adds `file` to a multipart body. Call the returned function once the request has ended. */
  appendFile(body: FormData, fieldName: string, file: FileContent): () => void;
}

/** React Native's FormData reads a file part from a URI; it cannot hold bytes. */
export function createDeviceUploadEncoder(): UploadEncoder {
  const uploadDirectory = new Directory(Paths.cache, 'uploads');
  // A process that is terminated during an upload leaves an unencrypted copy.
  if (uploadDirectory.exists) uploadDirectory.delete();

  return {
    appendFile(body, fieldName, { base64, mimeType }) {
      uploadDirectory.create({ idempotent: true });
      const temporaryFile = new File(uploadDirectory, generateUuid());
      temporaryFile.write(base64, { encoding: 'base64' });
      const filePart = { uri: temporaryFile.uri, name: fieldName, type: mimeType };
      // The DOM's types for `append` lack React Native's URI parts.
      body.append(fieldName, filePart as unknown as Blob);
      return () => temporaryFile.delete();
    },
  };
}
