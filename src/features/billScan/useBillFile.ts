import { useState } from 'react';

import { loadPdfModule } from '@/features/documents';
import { useServices, type FileContent } from '@/platform';

/** The server's limit. */
export const MAX_FILE_MEBIBYTES = 15;
/** The server applies OCR to this many pages of a PDF. */
export const MAX_PAGE_COUNT = 3;

export type PickAction = 'camera' | 'gallery' | 'pdf' | 'submitPages';
type PickError = 'denied' | 'tooLarge' | 'tooManyPages' | 'failed';

export interface BillFile {
  /** The scanned pages that await `submitPages`. They exist in memory only. */
  pages: FileContent[];
  activeAction: PickAction | null;
  pickError: PickError | null;
  /** Resolves to the file to upload, or to null if `action` gave none. */
  runAction: (action: PickAction) => Promise<FileContent | null>;
  clearPages: () => void;
  removePage: (pageIndex: number) => void;
}

export function useBillFile(): BillFile {
  const { documentScanner, pdfPicker, photoPicker } = useServices();
  const [pages, setPages] = useState<FileContent[]>([]);
  const [activeAction, setActiveAction] = useState<PickAction | null>(null);
  const [pickError, setPickError] = useState<PickError | null>(null);

  async function scanPages(): Promise<null> {
    const result = await documentScanner.scanPages(MAX_PAGE_COUNT - pages.length);
    if (result.status === 'denied') setPickError('denied');
    if (result.status === 'scanned') {
      setPages([...pages, ...result.pages]);
      if (result.omittedPageCount > 0) setPickError('tooManyPages');
    }
    return null;
  }

  async function pickPhoto(): Promise<FileContent | null> {
    const result = await photoPicker.pickPhoto('gallery');
    return result.status === 'picked' ? result.photo : null;
  }

  async function pickPdf(): Promise<FileContent | null> {
    const result = await pdfPicker.pickPdf(MAX_FILE_MEBIBYTES * 2 ** 20);
    if (result.status === 'tooLarge') setPickError('tooLarge');
    return result.status === 'picked' ? result.file : null;
  }

  /** A single page stays a photo, so that the confirmation can show its crops. */
  async function submitPages(): Promise<FileContent> {
    const singlePage = pages.length === 1 ? pages[0] : undefined;
    return singlePage ?? loadPdfModule().assemblePdf(pages);
  }

  async function runAction(action: PickAction): Promise<FileContent | null> {
    const handlers = { camera: scanPages, gallery: pickPhoto, pdf: pickPdf, submitPages };
    setPickError(null);
    setActiveAction(action);
    try {
      return await handlers[action]();
    } catch {
      setPickError('failed');
      return null;
    } finally {
      setActiveAction(null);
    }
  }

  function removePage(pageIndex: number): void {
    setPickError(null);
    setPages(pages.filter((_, index) => index !== pageIndex));
  }

  return { pages, activeAction, pickError, runAction, removePage, clearPages: () => setPages([]) };
}
