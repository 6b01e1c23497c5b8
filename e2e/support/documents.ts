import { PDFDocument, rgb } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { chooseFile } from './fileDialog';
import { english } from '../../src/i18n/en';
import { italian } from '../../src/i18n/it';

const PDF_VIEWER_STARTUP_MS = 4000;

interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** An invented document: `heading` over grey lines, on each page. */
export async function buildPdfFile(heading: string, pageCount = 1): Promise<PickedFile> {
  const pdf = await PDFDocument.create();
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    const pdfPage = pdf.addPage();
    pdfPage.drawText(heading, { x: 60, y: 750, size: 28 });
    for (let y = 700; y > 80; y -= 28) {
      pdfPage.drawRectangle({
        x: 60,
        y,
        width: 470 - (y % 90),
        height: 7,
        color: rgb(0.8, 0.8, 0.8),
      });
    }
  }
  return {
    name: 'document.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from(await pdf.save()),
  };
}

export async function getDocumentTexts(page: Page) {
  const language = await page.evaluate(() => navigator.language);
  return (language.startsWith('it') ? italian : english).documents;
}

/** Imports `file` from the open Documents section of a ready vault. Its title is the type's name. */
export async function importDocument(
  page: Page,
  file: PickedFile,
  type: keyof typeof english.documents.types = 'deed',
  texts = english.documents,
) {
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const source = file.mimeType === 'application/pdf' ? 'pdf' : 'gallery';
  await getButton(texts.import).click();
  await chooseFile(page.getByRole('button', { name: texts.source[source] }), file);
  await page.getByRole('radio', { name: texts.types[type], exact: true }).click();
  await getButton(texts.form.submit).click();
  await page.waitForURL(/section=documents/);
}

/** Delays a screenshot, since Chromium's PDF viewer emits no event when it has rendered a page. */
export async function waitForPdfViewer(page: Page) {
  await page.waitForTimeout(PDF_VIEWER_STARTUP_MS);
}
