import { PDFDocument } from '@cantoo/pdf-lib';

import { buildJpeg } from '@test/jpegFixtures';

import { assemblePdf, inspectPdf } from './pdf';

async function buildEncryptedPdf(passwords) {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  pdf.encrypt(passwords);
  return { base64: await pdf.saveAsBase64(), mimeType: 'application/pdf' };
}

test('each photo becomes a page of its own aspect ratio, in order', async () => {
  const file = await assemblePdf([buildJpeg(100, 200), buildJpeg(200, 100)]);

  const pages = (await PDFDocument.load(file.base64)).getPages();
  expect(pages.map((page) => page.getWidth() / page.getHeight())).toEqual([0.5, 2]);
});

test('a PDF that only restricts editing is readable', async () => {
  const file = await buildEncryptedPdf({ ownerPassword: 'owner' });

  expect(await inspectPdf(file)).toEqual({ status: 'readable', pageCount: 1 });
});

test('a PDF that needs a password to open is reported as protected', async () => {
  const file = await buildEncryptedPdf({ ownerPassword: 'owner', userPassword: 'user' });

  expect(await inspectPdf(file)).toEqual({ status: 'passwordProtected' });
});

test.each(['', 'plain text', '%PDF-1.7\n'])('the content %j is unreadable', async (content) => {
  expect(await inspectPdf({ base64: btoa(content) })).toEqual({ status: 'unreadable' });
});
