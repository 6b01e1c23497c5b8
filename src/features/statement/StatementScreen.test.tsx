import { screen } from '@testing-library/react-native';

import { buildBill } from '@test/billFixtures';
import { buildEntry, createStatementServer } from '@test/entryFixtures';
import { buildHome } from '@test/homeFixtures';
import { advanceTime, pressButton, pressControl, refuse, renderScreen } from '@test/index';

import { StatementScreen } from './StatementScreen';

const SOURCES = {
  bills: [buildBill()],
  entries: [
    buildEntry({ category: 'rent', amount: 950, label: 'Niccolò' }),
    buildEntry({ date: '2025-06-01' }),
  ],
};

async function renderStatement(server = createStatementServer(SOURCES)) {
  jest.useFakeTimers({ now: new Date('2026-04-10T12:00:00') });
  const view = await renderScreen(<StatementScreen home={buildHome()} />, { server });
  await advanceTime(100);
  return view;
}

test('each month up to the current one shows income, costs and net', async () => {
  await renderStatement();

  expect(screen.getAllByLabelText(/2026: income/)).toHaveLength(4);
  expect(screen.getByLabelText('March 2026: income €950, costs €90, net +€860')).toBeOnTheScreen();
  expect(screen.getByLabelText('April 2026: income —, costs —, net —')).toBeOnTheScreen();
});

test('a month opens its lines', async () => {
  await renderStatement();

  await pressButton(/March 2026/);

  expect(screen.getByRole('button', { name: /Niccolò/ })).toHaveTextContent(/\+€950\.00/);
});

test('choosing a year shows its net result', async () => {
  await renderStatement();

  await pressButton('Year: 2026');
  await pressControl('2025', 'radio');

  expect(screen.getByText('−€120.00')).toBeOnTheScreen();
});

test('a missing IMU links to the ownership details', async () => {
  await renderStatement();

  await pressButton('Estimate IMU');

  expect(screen).toHavePathname('/homes/home-1/ownership');
});

test('the export shares the year as an Italian CSV file', async () => {
  const { services } = await renderStatement();

  await pressButton('Export 2026 as CSV');

  const [[{ base64, mimeType }, fileName]] = services.fileSharer.shareFile.mock.calls;
  expect([fileName, mimeType]).toEqual(['soglia-via-del-pigneto-83-2026.csv', 'text/csv']);
  expect(Buffer.from(base64, 'base64').toString().split('\r\n')).toEqual([
    '\ufeffYear;Month;"Type";"Category";"Description";"Detail";Amount (€)',
    '2026;3;"Income";"Rent received";"Niccolò";"5 Mar";950,00',
    '2026;3;"Cost";"Gas";"1 Mar – 31 Mar 2026";"";-90,00',
    '',
  ]);
});

test('a failed share is reported', async () => {
  const { services } = await renderStatement();
  services.fileSharer.shareFile.mockRejectedValue(new Error('The disk is full.'));

  await pressButton('Export 2026 as CSV');

  expect(screen.getByText('The file could not be shared. Try again.')).toBeOnTheScreen();
});

test('an incomplete statement cannot be exported', async () => {
  await renderStatement(
    createStatementServer(SOURCES).on('GET /homes/home-1/bills', refuse(500, 'internal_error')),
  );

  expect(screen.getByText(/may be incomplete/)).toBeOnTheScreen();
  expect(screen.queryByText(/Export/)).toBeNull();
});
