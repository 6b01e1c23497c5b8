import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FileContent } from './uploadEncoder';

type PdfResult = { status: 'picked'; file: FileContent } | { status: 'cancelled' | 'tooLarge' };

export interface PdfPicker {
  /** Opens the system's file picker. A file over `maxBytes` is not read into memory. */
  pickPdf(maxBytes: number): Promise<PdfResult>;
}

const PDF_MIME_TYPE = 'application/pdf';

export const devicePdfPicker: PdfPicker = {
  async pickPdf(maxBytes) {
    const { result: file } = await File.pickFileAsync({ mimeTypes: PDF_MIME_TYPE });
    if (!file) return { status: 'cancelled' };
    try {
      if (file.size > maxBytes) return { status: 'tooLarge' };
      return { status: 'picked', file: { base64: await file.base64(), mimeType: PDF_MIME_TYPE } };
    } finally {
      // iOS returns a temporary copy; Android returns the user's own document.
      if (Platform.OS === 'ios') file.delete();
    }
  },
};
