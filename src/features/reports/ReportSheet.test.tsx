import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createFakeServer,
  fillFields,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
} from '@test/index';

import { ReportListingButton } from './ReportListingButton';

async function openSheet(response = null) {
  const server = createFakeServer().on('POST /reports', response);
  await renderScreen(<ReportListingButton listingId="listing-1" />, { server });
  await advanceTime(100);
  await pressButton('Report this listing');
  return server;
}

test('a report carries its target and reason', async () => {
  const server = await openSheet();

  await pressControl('Not for sale', 'radio');
  await pressButton('Send report');

  expect(server.getRequests('POST /reports')).toMatchObject([
    { body: { kind: 'listing', targetId: 'listing-1', reason: 'not_for_sale', note: null } },
  ]);
});

test('a report without a reason asks for one', async () => {
  await openSheet();

  await pressButton('Send report');

  expect(screen.getByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refused report keeps its note', async () => {
  await openSheet(refuse(429, 'too_many_reports'));

  await pressControl('Another reason', 'radio');
  await fillFields({ 'What happened?': 'This is my flat' });
  await pressButton('Send report');

  expect(screen.getByText(/many reports today/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('This is my flat')).toBeOnTheScreen();
});
