import truncate from 'lodash/truncate';

import type { FileDescription } from './useFileSummary';

const EXTENSIONS: Record<FileDescription['mimeType'], string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
  'image/png': '.png',
};

/** File systems allow 255 bytes, and a character takes up to 4. */
const MAX_STEM_LENGTH = 60;

export function buildExportFileName({ title, mimeType }: FileDescription): string {
  const extension = EXTENSIONS[mimeType];
  const stem = truncate(title, { length: MAX_STEM_LENGTH, omission: '' });
  return stem.toLowerCase().endsWith(extension) ? stem : stem + extension;
}
