import type { FileContent, PhotoSource } from '@/platform';

import { loadPdfModule } from './loadPdfModule';

export interface DraftPage {
  id: string;
  source: PhotoSource;
  photo: FileContent;
}

export interface DocumentContent {
  file: FileContent;
  /** Undefined for a photo. */
  pageCount?: number;
}

/** Bounds the memory of a draft, which holds every page as a JPEG. */
export const MAX_PAGE_COUNT = 40;

export function movePage(
  pages: readonly DraftPage[],
  page: DraftPage,
  targetIndex: number,
): DraftPage[] {
  const otherPages = pages.filter(({ id }) => id !== page.id);
  return [...otherPages.slice(0, targetIndex), page, ...otherPages.slice(targetIndex)];
}

/** A single gallery photo stays an image; any other `pages` become one PDF. */
export async function buildContent(pages: readonly DraftPage[]): Promise<DocumentContent> {
  const [firstPage] = pages;
  if (pages.length === 1 && firstPage?.source === 'gallery') return { file: firstPage.photo };
  const { assemblePdf } = loadPdfModule();
  return { file: await assemblePdf(pages.map(({ photo }) => photo)), pageCount: pages.length };
}
