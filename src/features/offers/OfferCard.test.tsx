import { act, screen } from '@testing-library/react-native';

import { buildChat } from '@test/chatFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  fillFields,
  pressButton,
  refuse,
  renderScreen,
} from '@test/index';
import { buildNegotiation, buildOffer } from '@test/saleFixtures';

import { OfferCard } from './OfferCard';

async function renderOffer(offerFields = {}) {
  const negotiation = buildNegotiation({ offers: [buildOffer(offerFields)] });
  const server = createFakeServer().on('GET /chats/:id/negotiation', negotiation);
  const view = await renderScreen(<OfferCard chat={buildChat()} offerId="offer-1" />, { server });
  await advanceTime(100);
  return view;
}

test('the author of an offer can only withdraw it', async () => {
  await renderOffer({ author: 'buyer' });

  expect(screen.getAllByRole('button')).toEqual([screen.getByRole('button', { name: 'Withdraw' })]);
});

test('an open offer expires on screen', async () => {
  await renderOffer({ expiresAt: new Date(Date.now() + 20_000).toISOString() });
  expect(screen.getByText('1 min left')).toBeOnTheScreen();

  await advanceTime(30_000);

  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('a conflict on acceptance is explained', async () => {
  const { server } = await renderOffer();
  server.on('POST /chats/:id/offers/:offerId/accept', refuse(409, 'offer_not_open'));

  await pressButton('Accept');
  await pressButton('Accept the offer');

  expect(screen.getByText('This offer is no longer open.')).toBeOnTheScreen();
});

test('an answer is not sent or queued offline', async () => {
  const { server, services } = await renderOffer();
  act(() => services.connectivity.setOnline(false));

  await pressButton('Decline');
  await pressButton('Decline the offer');

  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(server.getRequests('POST .*')).toEqual([]);
});

test('a retried counter-offer keeps its id only while its terms are unchanged', async () => {
  const { server } = await renderOffer();
  server.on('POST /chats/:id/offers', () => failNetwork());
  await pressButton('Counter');

  for (const amount of ['228.000', '228.000', '229.000']) {
    await fillFields({ Amount: amount });
    await pressButton('Send the counter-offer');
  }

  const [first, retry, changed] = server.getBodies('POST /chats/:id/offers');
  expect(first).toMatchObject({ amountEur: 228_000, counteredOfferId: 'offer-1' });
  expect(retry).toEqual(first);
  expect(changed.id).not.toBe(first.id);
});
