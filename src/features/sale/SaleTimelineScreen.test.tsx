import { screen } from '@testing-library/react-native';

import { buildChat } from '@test/chatFixtures';
import {
  advanceTime,
  createFakeServer,
  fillFields,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
} from '@test/index';
import { buildNegotiation, buildSale } from '@test/saleFixtures';

import { SaleTimelineScreen } from './SaleTimelineScreen';

async function renderTimeline(sale, chatFields = {}) {
  const server = createFakeServer()
    .on('GET /chats/:id', buildChat(chatFields))
    .on('GET /chats/:id/negotiation', buildNegotiation({ sales: [sale] }));
  const view = await renderScreen(<SaleTimelineScreen threadId="thread-1" />, { server });
  await advanceTime(100);
  return view;
}

test('only the user’s own item has a checkbox, and a refused change is reverted', async () => {
  const { server } = await renderTimeline(buildSale());
  server.on('PUT .*/checklist', refuse(409, 'sale_ended'));

  await pressControl(/ID and tax code/, 'checkbox');

  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(screen.getByText('This sale is no longer in progress.')).toBeOnTheScreen();
});

test('a sale in a read-only thread can only be cancelled', async () => {
  const { server } = await renderTimeline(buildSale(), { readOnlyReason: 'blocked' });
  expect(screen.queryByRole('button', { name: /signed/ })).toBeNull();

  await pressButton('Cancel the sale');
  await pressControl('No response', 'radio');
  await pressButton('Yes, cancel the sale');

  expect(server.getBodies('POST .*/cancel')).toEqual([{ reason: 'no_response' }]);
});

test.each([
  [false, 1],
  [true, 0],
])('isBuyerHomeAdded %s offers the form %i times', async (isBuyerHomeAdded, expectedCount) => {
  const buyerHome = { id: 'home-2' };
  await renderTimeline(buildSale({ status: 'completed', buyerHome, isBuyerHomeAdded }, 3));

  expect(screen.queryAllByText('Add it to my homes')).toHaveLength(expectedCount);
});

const STEP_ROUTE = 'PATCH /chats/:id/sales/:saleId/step';

/** Renders a sale whose step at `stepIndex` gets `stepFields` from the first update. */
async function renderUpdatableSale(stepIndex, stepFields) {
  const { server } = await renderTimeline(buildSale());
  const sale = buildSale();
  Object.assign(sale.steps[stepIndex], stepFields);
  const negotiation = buildNegotiation({ sales: [sale] });
  return server.on(STEP_ROUTE, () => {
    server.on('GET /chats/:id/negotiation', negotiation);
    return negotiation;
  });
}

async function savePlannedDate() {
  await pressButton(/proposal: Set a date/i);
  await fillFields({ 'Date of the signing': '2026-04-20' });
  await pressButton('Save the date');
}

test('a saved planned date shows on its step', async () => {
  const server = await renderUpdatableSale(0, { plannedOn: '2026-04-20' });

  await savePlannedDate();

  expect(server.getBodies(STEP_ROUTE)).toEqual([{ kind: 'proposal', plannedOn: '2026-04-20' }]);
  expect(screen.getByText(/^Planned: .*2026/)).toBeOnTheScreen();
});

test('a refused planned date stays in the sheet with the error', async () => {
  const { server } = await renderTimeline(buildSale());
  server.on(STEP_ROUTE, refuse(409, 'sale_ended'));

  await savePlannedDate();

  expect(screen.getByText('This sale is no longer in progress.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Date of the signing')).toHaveDisplayValue('2026-04-20');
});

test('the preliminary contract can be skipped and restored', async () => {
  const server = await renderUpdatableSale(1, { status: 'skipped' });

  await pressButton('Skip it');
  await pressButton('Restore this step');

  expect(server.getBodies(STEP_ROUTE)).toEqual([
    { kind: 'preliminary_contract', isSkipped: true },
    { kind: 'preliminary_contract', isSkipped: false },
  ]);
});
