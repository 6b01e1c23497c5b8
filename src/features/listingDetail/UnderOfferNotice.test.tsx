import { screen } from '@testing-library/react-native';

import { useUnreadMessageCount } from '@/features/chat';
import { buildChat } from '@test/chatFixtures';
import { advanceTime, createFakeServer, pressButton, renderScreen } from '@test/index';
import { buildNegotiation, buildSale } from '@test/saleFixtures';

import { UnderOfferNotice } from './UnderOfferNotice';

/** In the app, the unread badge keeps the inbox cached. */
function NoticeWithInbox() {
  useUnreadMessageCount();
  return <UnderOfferNotice listingId="listing-1" />;
}

async function renderNotice(sale) {
  const server = createFakeServer()
    .on('GET /chats', { items: [buildChat()], nextCursor: null, unreadCount: 0 })
    .on('GET /chats/:id/negotiation', buildNegotiation({ sales: [sale] }));
  const view = await renderScreen(<NoticeWithInbox />, { server });
  await advanceTime(100);
  await advanceTime(100);
  return view;
}

test('the buyer of the sale in progress can open its timeline', async () => {
  const view = await renderNotice(buildSale());

  await pressButton('Follow the sale');

  expect(view.getPathname()).toBe('/chats/thread-1/sale');
});

test('the buyer of a cancelled sale gets no link', async () => {
  await renderNotice(buildSale({ status: 'cancelled' }));

  expect(screen.getByText(/The seller has accepted an offer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
