import { screen, waitFor } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { pressButton, pressControl, renderScreen } from '@test/index';
import { buildJpeg } from '@test/jpegFixtures';
import { addVaultRoutes, createUnlockedServices } from '@test/vaultFixtures';

import { AddDocumentScreen } from './AddDocumentScreen';

const CREATE_ROUTE = 'POST /homes/home-1/documents';

function renderForm() {
  const options = { server: addVaultRoutes(), services: createUnlockedServices() };
  return renderScreen(<AddDocumentScreen home={buildHome()} />, options);
}

async function scanPages({ documentScanner }, pages, omittedPageCount = 0) {
  documentScanner.scanPages.mockResolvedValueOnce({ status: 'scanned', pages, omittedPageCount });
  await pressButton(/Scan/);
}

test('the remaining scanned pages are saved as one PDF, named after its type', async () => {
  const { server, services } = await renderForm();
  await scanPages(services, [buildJpeg(1, 1), buildJpeg(2, 2), buildJpeg(3, 3)]);

  await pressButton('Remove page 2');
  await pressControl('Floor plan', 'radio');
  await pressButton('Save document');

  await waitFor(() =>
    expect(server.getBodies(CREATE_ROUTE)).toMatchObject([
      { type: 'floor_plan', title: 'Floor plan', mimeType: 'application/pdf', pageCount: 2 },
    ]),
  );
});

test('a page can be moved earlier', async () => {
  const { services } = await renderForm();
  const secondPhoto = buildJpeg(2, 2);
  await scanPages(services, [buildJpeg(1, 1), secondPhoto]);

  await pressButton('Move page 2 earlier');

  expect(JSON.stringify(screen.getByLabelText('Page 1').props.source)).toContain(
    secondPhoto.base64,
  );
});

test('a second scan is limited to the remaining pages and reports the omitted ones', async () => {
  const { services } = await renderForm();
  await scanPages(services, [buildJpeg(1, 1), buildJpeg(2, 2)]);

  await scanPages(services, [buildJpeg(3, 3)], 1);

  expect(services.documentScanner.scanPages.mock.calls).toEqual([[40], [38]]);
  expect(screen.getByText('3 pages')).toBeOnTheScreen();
  expect(screen.getByText(/up to 40 pages/)).toBeOnTheScreen();
});

test('a denied camera offers the import', async () => {
  const { services } = await renderForm();
  services.documentScanner.scanPages.mockResolvedValue({ status: 'denied' });

  await pressButton(/Scan/);

  expect(screen.getByText(/import the document instead/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Choose a PDF/ })).toBeEnabled();
});

test('an oversized PDF is refused with the limit', async () => {
  const { services } = await renderForm();
  services.pdfPicker.pickPdf.mockResolvedValue({ status: 'tooLarge' });

  await pressButton(/Choose a PDF/);

  expect(screen.getByText(/up to 50\sMB/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save document' })).toBeDisabled();
});
