import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { BILLS_PATH } from '@test/billRoutes';
import { buildReadField, JOB_PATH, openScanSheet, scanBill } from '@test/billScanRoutes';
import {
  advanceTime,
  failNetwork,
  pressButton,
  pressControl,
  refuse,
  TEST_PDF,
  TEST_PHOTO,
} from '@test/index';
import { buildJpeg } from '@test/jpegFixtures';

function getSavedBills(server) {
  return server.getBodies(`POST ${BILLS_PATH}`);
}

describe('choosing a file', () => {
  test.each([
    ['Camera', TEST_PHOTO],
    ['PDF', TEST_PDF],
  ])('%s uploads the file with the cost that was shown', async (source, file) => {
    const { server } = await scanBill(source);

    expect(server.getRequests('POST /ai/bill')[0].body).toEqual({
      homeId: 'home-1',
      expectedCost: '2',
      file,
    });
  });

  test('is not offered without enough coins', async () => {
    await openScanSheet({ balance: 1 });

    expect(screen.getByRole('button', { name: 'Top up coins' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Camera' })).not.toBeOnTheScreen();
  });

  test('a denied camera leaves the other sources', async () => {
    const { services } = await openScanSheet();
    services.documentScanner.scanPages.mockResolvedValueOnce({ status: 'denied' });

    await pressButton('Camera');

    expect(screen.getByText(/You can still choose a photo or a PDF/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Gallery' })).toBeEnabled();
  });

  test('an oversized PDF is not uploaded', async () => {
    const { server, services } = await openScanSheet();
    services.pdfPicker.pickPdf.mockResolvedValueOnce({ status: 'tooLarge' });

    await pressButton('PDF');

    expect(screen.getByText(/over 15 MB/)).toBeOnTheScreen();
    expect(server.getRequests('POST /ai/bill')).toEqual([]);
  });

  test('a refused file is explained', async () => {
    const { server } = await openScanSheet();
    server.on('POST /ai/bill', refuse(415, 'encrypted_file'));

    await pressButton('PDF');

    expect(screen.getByText(/password.*No coins were charged/)).toBeOnTheScreen();
  });
});

describe('scanning several pages', () => {
  async function scanPages({ documentScanner }, label, pages, omittedPageCount = 0) {
    documentScanner.scanPages.mockResolvedValueOnce({ status: 'scanned', pages, omittedPageCount });
    await pressButton(label);
  }

  test('uploads one PDF of the pages of every scan', async () => {
    const { server, services } = await openScanSheet();
    await scanPages(services, 'Camera', [buildJpeg(1, 1)]);
    await scanPages(services, 'Add a page', [buildJpeg(2, 2)]);

    await pressButton('Read the bill');

    await waitFor(() =>
      expect(server.getBodies('POST /ai/bill')).toMatchObject([
        { file: { mimeType: 'application/pdf' } },
      ]),
    );
    expect(services.documentScanner.scanPages.mock.calls).toEqual([[3], [2]]);
  });

  test('omits a removed page', async () => {
    const { server, services } = await openScanSheet();
    await scanPages(services, 'Camera', [buildJpeg(1, 1), TEST_PHOTO]);

    await pressButton('Remove page 1');
    await pressButton('Read the bill');

    expect(server.getBodies('POST /ai/bill')).toMatchObject([{ file: TEST_PHOTO }]);
  });

  test('reports the pages beyond the limit', async () => {
    const { services } = await openScanSheet();

    await scanPages(services, 'Camera', [TEST_PHOTO, TEST_PHOTO, TEST_PHOTO], 2);

    expect(screen.getByText(/we kept the first ones/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add a page' })).not.toBeOnTheScreen();
  });

  test('keeps the pages through a lost connection', async () => {
    const { services } = await openScanSheet();
    await pressButton('Camera');

    await act(async () => services.connectivity.setOnline(false));
    await act(async () => services.connectivity.setOnline(true));

    expect(screen.getByLabelText('Page 1')).toBeOnTheScreen();
  });
});

test('a failed reading offers the manual form', async () => {
  await scanBill('Camera', { job: { status: 'failed', errorCode: 'no_amount', result: null } });
  expect(screen.getByText(/couldn’t find the amount due/)).toBeOnTheScreen();

  await pressButton('Add it manually, free');

  expect(screen).toHavePathname(`${BILLS_PATH}/new`);
});

describe('the confirmation', () => {
  test('saves the fields as a scanned bill', async () => {
    const { server } = await scanBill('Camera');

    await pressButton('Save bill');

    expect(getSavedBills(server)).toEqual([
      {
        id: 'job-1',
        method: 'scan',
        category: 'gas',
        amount: 148.1,
        isCreditNote: false,
        periodStart: '2026-03-01',
        periodEnd: '2026-04-30',
        consumption: 112,
        unit: 'Smc',
      },
    ]);
  });

  test('acknowledges the job only once the bill is saved', async () => {
    const { server } = await scanBill('Camera');
    expect(server.getRequests('POST /ai/jobs/job-1/acknowledge')).toHaveLength(0);

    await pressButton('Save bill');

    expect(server.getRequests('POST /ai/jobs/job-1/acknowledge')).toHaveLength(1);
  });

  test('quotes the text and page of a PDF', async () => {
    await scanBill('PDF');

    expect(screen.getByText('Page 2: “Totale da pagare 148,10 €”')).toBeOnTheScreen();
  });

  test.each([
    ['category', /aren’t sure of the category/],
    ['period', /aren’t sure of the period/],
    ['unit', 'Choose the unit printed on the bill'],
  ])('marks an unread %s and saves no default for it', async (name, message) => {
    const { server } = await scanBill('Camera', { reading: { [name]: null } });
    expect(screen.getByText(message)).toBeOnTheScreen();

    await pressButton('Save bill');

    expect(screen.getByText('Check the fields marked in red')).toBeOnTheScreen();
    expect(getSavedBills(server)).toEqual([]);
  });

  test('keeps the unit that was read when the user chooses the category', async () => {
    const reading = { category: null, unit: buildReadField('mc') };
    const { server } = await scanBill('Camera', { reading });

    await pressControl('Gas', 'radio');
    await pressButton('Save bill');

    expect(getSavedBills(server)).toMatchObject([{ category: 'gas', unit: 'm³' }]);
  });

  test('rounds the consumption to two decimals', async () => {
    await scanBill('Camera', { reading: { consumption: buildReadField(35.969) } });

    expect(screen.getByLabelText('Consumption (optional)')).toHaveDisplayValue('35.97');
  });

  test('of a bill that is already saved opens that bill', async () => {
    const { server } = await scanBill('Camera');
    server.on('POST .*', () => failNetwork());
    await pressButton('Save bill');

    act(() => router.push(JOB_PATH));
    await advanceTime();

    expect(screen).toHavePathname(`${BILLS_PATH}/job-1`);
  });
});
