import { fromByteArray } from 'base64-js';

import type { PdfPicker } from '@/platform';

import { chooseFile } from './fileDialog';

export const browserPdfPicker: PdfPicker = {
  async pickPdf(maxBytes) {
    const file = await chooseFile('application/pdf');
    if (!file) return { status: 'cancelled' };
    if (file.size > maxBytes) return { status: 'tooLarge' };
    const base64 = fromByteArray(new Uint8Array(await file.arrayBuffer()));
    return { status: 'picked', file: { base64, mimeType: file.type } };
  },
};
