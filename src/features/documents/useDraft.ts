import uniqueId from 'lodash/uniqueId';
import { useState } from 'react';

import { MAX_DOCUMENT_BYTES } from '@/features/vault';
import { useServices, type FileContent, type PhotoSource } from '@/platform';

import { MAX_PAGE_COUNT, type DocumentContent, type DraftPage } from './draft';
import { loadPdfModule } from './loadPdfModule';

type DraftSource = PhotoSource | 'pdf';
export type PickError =
  'denied' | 'tooLarge' | 'tooManyPages' | 'passwordProtected' | 'unreadable' | 'failed';

/** The content of a new document: either `pages` or `importedPdf`. It exists in memory only. */
export interface Draft {
  pages: DraftPage[];
  importedPdf: DocumentContent | null;
  /** The source whose picker is open or whose file is being read. */
  activeSource: DraftSource | null;
  pickError: PickError | null;
  pickContent: (source: DraftSource) => Promise<void>;
  setPages: (pages: DraftPage[]) => void;
  removePdf: () => void;
}

export function useDraft(): Draft {
  const { documentScanner, pdfPicker, photoPicker } = useServices();
  const [pages, setPages] = useState<DraftPage[]>([]);
  const [importedPdf, setImportedPdf] = useState<DocumentContent | null>(null);
  const [activeSource, setActiveSource] = useState<DraftSource | null>(null);
  const [pickError, setPickError] = useState<PickError | null>(null);

  function appendPages(source: PhotoSource, photos: FileContent[]): void {
    const newPages = photos.map((photo) => ({ id: uniqueId(), source, photo }));
    setPages((currentPages) => [...currentPages, ...newPages]);
  }

  async function scanPages(): Promise<void> {
    const result = await documentScanner.scanPages(MAX_PAGE_COUNT - pages.length);
    if (result.status === 'denied') setPickError('denied');
    if (result.status !== 'scanned') return;
    appendPages('camera', result.pages);
    if (result.omittedPageCount > 0) setPickError('tooManyPages');
  }

  async function importPhotos(): Promise<void> {
    appendPages('gallery', await photoPicker.pickPhotos(MAX_PAGE_COUNT - pages.length));
  }

  async function importPdf(): Promise<void> {
    const result = await pdfPicker.pickPdf(MAX_DOCUMENT_BYTES);
    if (result.status === 'tooLarge') setPickError('tooLarge');
    if (result.status !== 'picked') return;
    const { inspectPdf } = loadPdfModule();
    const inspection = await inspectPdf(result.file);
    if (inspection.status !== 'readable') setPickError(inspection.status);
    else setImportedPdf({ file: result.file, pageCount: inspection.pageCount });
  }

  async function pickContent(source: DraftSource): Promise<void> {
    const pickers = { camera: scanPages, gallery: importPhotos, pdf: importPdf };
    setPickError(null);
    setActiveSource(source);
    await pickers[source]().catch(() => setPickError('failed'));
    setActiveSource(null);
  }

  return {
    pages,
    importedPdf,
    activeSource,
    pickError,
    pickContent,
    setPages,
    removePdf: () => setImportedPdf(null),
  };
}
