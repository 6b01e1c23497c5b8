import type * as PdfModule from './pdf';

/** Evaluates pdf-lib on first use, which keeps it out of the app's startup. */
export function loadPdfModule(): typeof PdfModule {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- An inline require defers evaluation.
  return require('./pdf');
}
