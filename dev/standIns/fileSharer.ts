import type { FileSharer } from '@/platform';

import { createBlob } from './blob';

/** A download stands in for the share sheet. */
export const browserFileSharer: FileSharer = {
  async shareFile(file, fileName) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(createBlob(file));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
