import { Directory, Paths } from 'expo-file-system';

export interface Installation {
  /** False from an installation until `openStore` first opens the app's files. */
  hasAppFiles(): boolean;
}

export const deviceInstallation: Installation = {
  // `openStore` has created this directory in every release, so an update is not a new installation.
  hasAppFiles: () => new Directory(Paths.document, 'ciphertext').exists,
};
