import { screen } from '@testing-library/react-native';

import { buildChat } from '@test/chatFixtures';
import {
  advanceTime,
  createFakeServer,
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
