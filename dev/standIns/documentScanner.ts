import type { DocumentScanner } from '@/platform';

import { browserPhotoPicker, isCameraDenied } from './photoPicker';

/** The file dialog stands in for the camera; each chosen image is a page. */
export const browserDocumentScanner: DocumentScanner = {
  async scanPages(pageLimit) {
    if (isCameraDenied()) return { status: 'denied' };
    const photos = await browserPhotoPicker.pickPhotos(Infinity);
    if (photos.length === 0) return { status: 'cancelled' };
    const pages = photos.slice(0, pageLimit);
    return { status: 'scanned', pages, omittedPageCount: photos.length - pages.length };
  },
};
