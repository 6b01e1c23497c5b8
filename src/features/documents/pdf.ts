import { PageSizes, ParseSpeeds, PDFDocument } from '@cantoo/pdf-lib';
import { fromByteArray, toByteArray } from 'base64-js';

import type { FileContent } from '@/platform';

type PdfInspection =
  { status: 'readable'; pageCount: number } | { status: 'passwordProtected' | 'unreadable' };

const PAGE_LONG_SIDE_POINTS = PageSizes.A4[1];

/** Embeds each JPEG unchanged, on a page of its own aspect ratio whose long side is that of A4. */
export async function assemblePdf(photos: readonly FileContent[]): Promise<FileContent> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  for (const photo of photos) {
    const image = await pdf.embedJpg(toByteArray(photo.base64));
    const { width, height } = image.scaleToFit(PAGE_LONG_SIDE_POINTS, PAGE_LONG_SIDE_POINTS);
    pdf.addPage([width, height]).drawImage(image, { width, height });
  }
  return { base64: fromByteArray(await pdf.save()), mimeType: 'application/pdf' };
}

export async function inspectPdf(file: FileContent): Promise<PdfInspection> {
  try {
    // The empty password opens a PDF that only restricts printing or editing.
    const pdf = await PDFDocument.load(toByteArray(file.base64), {
      password: '',
      parseSpeed: ParseSpeeds.Fast,
      updateMetadata: false,
    });
    const pageCount = pdf.getPageCount();
    return pageCount > 0 ? { status: 'readable', pageCount } : { status: 'unreadable' };
  } catch (error) {
    // The library has no error class for a missing password.
    return { status: /password/i.test(String(error)) ? 'passwordProtected' : 'unreadable' };
  }
}
