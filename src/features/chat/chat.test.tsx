import { act, fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { RealtimeProvider } from '@/features/realtime';
import { ConcealingOverlayContext } from '@/ui';
import { changeAppState } from '@test/appState';
import {
  buildChat,
  buildEventMessage,
  buildMessage,
  buildVisit,
  CONFIRMED_VISIT_FIELDS,
} from '@test/chatFixtures';
import {
  advanceTime,
  createFakeServer,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  TEST_USER,
} from '@test/index';
import { buildNegotiation, buildOffer, buildSale } from '@test/saleFixtures';

import { ChatUpdates } from './ChatUpdates';
import { InboxScreen } from './InboxScreen';
import { NewChatScreen } from './NewChatScreen';
import * as textBubble from './TextBubble';
import { ThreadScreen } from './ThreadScreen';

const SEND_ROUTE = 'POST /chats/thread-1/messages';
const READ_ROUTE = 'POST /chats/thread-1/read';
const VISITS_ROUTE = 'GET /chats/thread-1/visits';
const THREAD = <ThreadScreen threadId="thread-1" />;

function acceptMessage({ body }) {
  return buildMessage(2, { ...body, senderId: TEST_USER.id });
}

function createServer(chat = buildChat()) {
  return createFakeServer()
    .on('GET /chats', { items: [chat], nextCursor: null, unreadCount: chat.unreadCount })
    .on('GET /chats/thread-1', chat)
    .on('GET /chats/thread-1/messages', { items: [buildMessage(1)], nextCursor: null })
    .on('GET /chats/thread-1/negotiation', { threadId: 'thread-1', offers: [], sales: [] })
    .on(VISITS_ROUTE, { items: [], nextCursor: null })
    .on(SEND_ROUTE, acceptMessage)
    .on(READ_ROUTE, null);
}

function renderConnected(element, options = { server: createServer() }) {
  return renderScreen(
    <RealtimeProvider>
      <ChatUpdates />
      {element}
    </RealtimeProvider>,
    options,
  );
}

async function restartApp({ unmount, server, services }, element) {
  unmount();
  await advanceTime();
  return renderConnected(element, { server, services });
}

async function emitEvent({ socketFactory }, eventName, payload) {
  act(() => socketFactory.emit(eventName, payload));
  await advanceTime();
}

async function sendMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Send');
}

test('the inbox previews and counts a live message', async () => {
  const { services } = await renderConnected(<InboxScreen />);

  await emitEvent(services, 'chatMessage', buildMessage(2));

  expect(screen.getByText('Text 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('1 unread')).toBeOnTheScreen();
});

test('a message that failed is sent after a restart, with the same id', async () => {
  const server = createServer().on(SEND_ROUTE, failNetwork());
  const view = await renderConnected(THREAD, { server });
  await sendMessage('Saturday?');

  server.on(SEND_ROUTE, acceptMessage);
  await restartApp(view, THREAD);

  const [firstBody, ...laterBodies] = server.getBodies(SEND_ROUTE);
  expect(laterBodies).toEqual([{ id: firstBody.id, body: 'Saturday?' }]);
});

test('a refused message can be sent again', async () => {
  const server = createServer().on(SEND_ROUTE, refuse(403, 'counterpart_unavailable'));
  await renderConnected(THREAD, { server });
  await sendMessage('Saturday?');
  expect(screen.getByText('Not sent. This person can’t be reached.')).toBeOnTheScreen();

  server.on(SEND_ROUTE, acceptMessage);
  await pressButton('Try again');

  expect(screen.getAllByText('Saturday?')).toHaveLength(1);
  expect(screen.getByLabelText('Sent')).toBeOnTheScreen();
});

test('a discarded message is not retried', async () => {
  const server = createServer().on(SEND_ROUTE, failNetwork());
  await renderConnected(THREAD, { server });
  await sendMessage('Saturday?');

  await pressButton('Delete');
  await advanceTime(2_000);

  expect(screen.queryByText('Saturday?')).toBeNull();
  expect(server.getRequests(SEND_ROUTE)).toHaveLength(1);
});

test('an oversized message stays in the input with the reason', async () => {
  await renderConnected(THREAD);

  await sendMessage('a'.repeat(2001));

  expect(screen.getByText(/has 2,001 characters/)).toBeOnTheScreen();
});

test('a reconnect fetches the messages that were missed', async () => {
  const { server, services } = await renderConnected(THREAD);
  await emitEvent(services, 'disconnect', 'transport close');
  server.on('GET /chats/thread-1/messages', {
    items: [buildMessage(2), buildMessage(1)],
    nextCursor: null,
  });

  await emitEvent(services, 'connect');

  expect(screen.getByText('Text 2')).toBeOnTheScreen();
});

test('a message that arrives in the background is marked read on return', async () => {
  const { server, services } = await renderConnected(THREAD);
  await changeAppState('background');
  await emitEvent(services, 'chatMessage', buildMessage(2));
  expect(server.getBodies(READ_ROUTE)).toEqual([]);
  server.on('GET /chats/thread-1/messages', {
    items: [buildMessage(2), buildMessage(1)],
    nextCursor: null,
  });

  await changeAppState('active');

  expect(server.getBodies(READ_ROUTE)).toContainEqual({ sequenceNumber: 2 });
});

test('nothing is marked read behind the lock', async () => {
  const server = createServer(buildChat({ readSequenceNumber: 0, unreadCount: 1 }));
  await renderConnected(
    <ConcealingOverlayContext value={<View />}>{THREAD}</ConcealingOverlayContext>,
    { server },
  );

  await changeAppState('active');

  expect(server.getBodies(READ_ROUTE)).toEqual([]);
});

test('an unverified buyer who opens a chat is sent to the passport', async () => {
  const server = createServer().on('POST /chats', refuse(403, 'passport_required'));

  const view = await renderConnected(<NewChatScreen listingId="listing-1" />, { server });

  expect(view.getPathname()).toBe('/passport');
});

test('the inbox previews an event in words', async () => {
  const { services } = await renderConnected(<InboxScreen />);

  await emitEvent(services, 'chatMessage', buildEventMessage(2, 'offer_countered', 'offer-1'));

  expect(screen.getByText('Counter-offer received')).toBeOnTheScreen();
});

async function renderConfirmedVisit(element = THREAD) {
  const view = await renderConnected(element);
  await emitEvent(view.services, 'chatMessage', buildEventMessage(2, 'visit_proposed'));
  view.server.on(VISITS_ROUTE, { items: [buildVisit(CONFIRMED_VISIT_FIELDS)], nextCursor: null });
  await emitEvent(view.services, 'chatMessage', buildEventMessage(3, 'visit_confirmed'));
  return view;
}

test('an event refreshes its visit, and turns the earlier event into a note', async () => {
  await renderConfirmedVisit();

  expect(screen.getByText('Via del Pigneto 12')).toBeOnTheScreen();
  expect(screen.getByText(/^Visit proposed · /)).toBeOnTheScreen();
});

test('a confirmed visit shows its address offline after a restart', async () => {
  // Offline, a thread opens from its cached inbox row.
  const view = await renderConfirmedVisit(
    <>
      <InboxScreen />
      {THREAD}
    </>,
  );
  await advanceTime(2_000);
  act(() => view.services.connectivity.setOnline(false));

  await restartApp(view, THREAD);

  expect(screen.getByText('Via del Pigneto 12')).toBeOnTheScreen();
});

test('a new message renders only its own row', async () => {
  const renderBubble = jest.spyOn(textBubble, 'TextBubble');
  const { services } = await renderConnected(THREAD);
  renderBubble.mockClear();

  await emitEvent(services, 'chatMessage', buildMessage(2));

  const renderedIds = new Set(renderBubble.mock.calls.map(([{ item }]) => item.id));
  expect([...renderedIds]).toEqual(['message-2']);
  renderBubble.mockRestore();
});

test('the visit intent opens the thread with the proposal sheet', async () => {
  await renderConnected(<ThreadScreen threadId="thread-1" intent="visit" />);

  expect(screen.getByRole('button', { name: 'Propose this time' })).toBeDisabled();
});

async function emitNegotiationEvent({ server, services }, message, negotiationFields) {
  server.on('GET /chats/thread-1/negotiation', buildNegotiation(negotiationFields));
  await emitEvent(services, 'chatMessage', message);
  await advanceTime(100);
}

test('an offer card follows the events of its offer', async () => {
  const view = await renderConnected(THREAD);
  await emitNegotiationEvent(view, buildEventMessage(2, 'offer_countered', 'offer-1'), {
    offers: [buildOffer()],
  });
  expect(screen.getByRole('button', { name: 'Accept' })).toBeOnTheScreen();

  await emitNegotiationEvent(view, buildEventMessage(3, 'offer_withdrawn', 'offer-1'), {
    offers: [buildOffer({ status: 'withdrawn' })],
  });

  expect(screen.getByText('Withdrawn')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
});

test('a sale card follows the events of its sale', async () => {
  const view = await renderConnected(THREAD);
  const update = buildEventMessage(2, 'sale_updated', 'sale-1');
  const cancellation = buildEventMessage(3, 'sale_cancelled', 'sale-1');
  await emitNegotiationEvent(view, update, { sales: [buildSale()] });
  // A change of the listing's status refetches the thread with its messages.
  const items = [cancellation, update, buildMessage(1)];
  view.server.on('GET /chats/thread-1/messages', { items, nextCursor: null });

  await emitNegotiationEvent(view, cancellation, {
    sales: [buildSale({ status: 'cancelled', cancellationReason: 'no_response' })],
  });

  expect(screen.getByText('No response')).toBeOnTheScreen();
});
