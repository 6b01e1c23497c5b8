/** Counts renders, requests and cache writes with 50 homes and 5,000 bills. */
import { act, screen } from '@testing-library/react-native';
import uniq from 'lodash/uniq';

import { AffordabilityScreen } from '@/features/affordability';
import * as amountRow from '@/features/bills/AmountRow';
import { BillList } from '@/features/bills/BillList';
import { useBillActions, useBills } from '@/features/bills/collection';
import { BillForm } from '@/features/bills/form/BillForm';
import { ChatUpdates, ThreadScreen } from '@/features/chat';
import * as textBubble from '@/features/chat/TextBubble';
import { ClosingCostsScreen } from '@/features/closingCosts';
import { DashboardScreen } from '@/features/dashboard';
import { HomeForm } from '@/features/homeForm/HomeForm';
import { MarketScreen } from '@/features/market';
import { ProceedsScreen } from '@/features/proceeds';
import { RealtimeProvider } from '@/features/realtime';
import { SimulatorScreen } from '@/features/simulator';
import { SyncProvider } from '@/features/sync';
import { Button } from '@/ui';
import * as fieldFrame from '@/ui/FieldFrame';
import * as text from '@/ui/Text';

import { buildBill } from './billFixtures';
import { buildChat, buildMessage } from './chatFixtures';
import {
  advanceTime,
  createDeferred,
  createFakeServer,
  fillFields,
  pressButton,
  renderScreen,
  respondWithFile,
  TEST_PHOTO,
} from './index';
import { buildBills, buildHomes, buildMessages } from './largeFixtures';
import { buildListingCard } from './listingFixtures';
import { TAX_RATES } from './taxFixtures';

const HOMES = buildHomes(50);
const BILLS = buildBills(5000);
/** Without layout, FlashList mounts every row, so the lists that are rendered are short. */
const LIST_LENGTH = 12;
const MESSAGES = buildMessages(LIST_LENGTH);
const ROME = { id: 'H501', name: 'Rome', localName: 'Roma' };

const renderField = jest.spyOn(fieldFrame, 'FieldFrame');
const renderText = jest.spyOn(text, 'Text');
const renderBubble = jest.spyOn(textBubble, 'TextBubble');
const renderBillRow = jest.spyOn(amountRow, 'AmountRow');

function buildPage(items) {
  return { items, nextCursor: null };
}

function listRenderedValues(renderSpy, getValue) {
  return uniq(renderSpy.mock.calls.map(([props]) => getValue(props)));
}

/** Returns once the first render has settled, with every count at zero. */
async function renderWithLargeData(element) {
  const server = createFakeServer()
    .on('GET /homes', buildPage(HOMES))
    .on('GET /homes/:id/(bills|entries|documents)', buildPage([]))
    .on('GET /homes/home-1/bills', buildPage(BILLS))
    .on('POST /homes/home-1/bills', ({ body }) => buildBill(body))
    .on('GET /covers/.*', respondWithFile(TEST_PHOTO))
    .on('GET /tax-rates', TAX_RATES)
    .on('GET /cities', { items: [ROME] })
    .on('GET /zones', { city: ROME, items: [] })
    .on('POST /listings/search', { ...buildPage([buildListingCard()]), total: 1 })
    .on('GET /chats', { ...buildPage([buildChat()]), unreadCount: 0 })
    .on('GET /chats/thread-1', buildChat())
    .on('GET /chats/thread-1/messages', buildPage(MESSAGES))
    .on('GET /chats/thread-1/negotiation', { threadId: 'thread-1', offers: [], sales: [] })
    .on('GET /chats/thread-1/visits', buildPage([]))
    .on('POST /chats/thread-1/read', null);
  const view = await renderScreen(element, { server });
  await advanceTime(1000);
  await advanceTime(1000);
  const writeCache = jest.spyOn(
    await view.services.storageProvider.openStorage('cache'),
    'setItem',
  );
  jest.clearAllMocks();
  return { ...view, writeCache };
}

const HOME_FORM = (
  <HomeForm
    mode="edit"
    homeId="home-1"
    parentHref="/"
    initialHome={HOMES[0]}
    coverThumbnailUrl={null}
  />
);
const BILL_FORM = (
  <BillForm title="Bill" home={HOMES[0]} billId={BILLS[0].id} initialBill={BILLS[0]} />
);

test.each([
  ['the home form', 'Gross area', HOME_FORM],
  ['the bill form', 'Amount', BILL_FORM],
  ['the affordability calculator', 'Net income', <AffordabilityScreen key="screen" />],
  ['the closing costs calculator', 'Cadastral income', <ClosingCostsScreen key="screen" />],
  ['the proceeds calculator', 'Sale price', <ProceedsScreen key="screen" />],
  ['the mortgage simulator', 'Rate (TAN)', <SimulatorScreen key="screen" />],
])('a keystroke in %s renders no other field', async (_name, label, element) => {
  await renderWithLargeData(element);
  // The first keystroke also makes the form dirty.
  await fillFields({ [label]: '12' });
  renderField.mockClear();

  await fillFields({ [label]: '120' });

  expect(listRenderedValues(renderField, (props) => props.label)).toEqual([label]);
});

test('a keystroke in the market search renders no listing and writes no cache entry', async () => {
  const { server, writeCache } = await renderWithLargeData(<MarketScreen />);
  const label = 'Zone or street';
  const price = screen.getByText(/^€\d{3},\d{3}$/).props.children;
  const requestCount = server.getRequests().length;

  await fillFields({ [label]: 'Via del' });
  await advanceTime(1000);
  await advanceTime(1000);

  expect(server.getRequests().length).toBeGreaterThan(requestCount);
  expect(listRenderedValues(renderText, (props) => props.children)).not.toContainEqual(price);
  expect(writeCache).not.toHaveBeenCalled();
});

describe('in a thread', () => {
  function BillSubscription() {
    useBills('home-1');
    return null;
  }

  const THREAD = (
    <RealtimeProvider>
      <ChatUpdates />
      <BillSubscription />
      <ThreadScreen threadId="thread-1" />
    </RealtimeProvider>
  );

  test('a keystroke renders no message and writes no cache entry', async () => {
    const { writeCache } = await renderWithLargeData(THREAD);

    await fillFields({ Message: 'Buongiorno' });
    await advanceTime(1000);

    expect(screen.getByDisplayValue('Buongiorno')).toBeOnTheScreen();
    expect(renderBubble).not.toHaveBeenCalled();
    expect(writeCache).not.toHaveBeenCalled();
  });

  test('a new message renders no earlier one, and writes only its thread', async () => {
    const { services, writeCache } = await renderWithLargeData(THREAD);

    act(() => services.socketFactory.emit('chatMessage', buildMessage(LIST_LENGTH + 1)));
    await advanceTime(1000);

    const renderedIds = listRenderedValues(renderBubble, ({ item }) => item.id);
    expect(renderedIds.filter((id) => id !== `message-${LIST_LENGTH + 1}`)).toEqual([]);
    expect(uniq(writeCache.mock.calls.map(([key]) => key))).toEqual([
      expect.stringContaining('getMessageFeed'),
    ]);
  });
});

test('a new bill renders only its own row', async () => {
  function Bills() {
    const { create } = useBillActions('home-1');
    const { records } = useBills('home-1');
    const header = <Button label="Add" onPress={() => create(buildBill({ amount: 7 }))} />;
    return (
      <BillList
        homeId="home-1"
        bills={records?.slice(BILLS.length - LIST_LENGTH) ?? []}
        header={header}
        onRefresh={() => {}}
      />
    );
  }
  await renderWithLargeData(<Bills />);

  await pressButton('Add');
  await advanceTime(1000);

  expect(listRenderedValues(renderBillRow, ({ euros }) => euros)).toContain(7);
  expect(renderBillRow.mock.calls.filter(([{ euros }]) => euros !== 7)).toEqual([]);
});

test('the Homes tab downloads thumbnails, and at most the selected cover in full', async () => {
  const { server } = await renderWithLargeData(
    <SyncProvider>
      <DashboardScreen />
    </SyncProvider>,
  );

  expect(server.getRequests('GET /covers/:id/thumbnail')).toHaveLength(50);
  expect(server.getRequests('GET /covers/:id/display').length).toBeLessThanOrEqual(1);
});

test('a launch shows the cached homes before any request is answered', async () => {
  const { server, services, unmount } = await renderWithLargeData(<DashboardScreen />);
  unmount();
  await advanceTime();
  server.on('.*', () => createDeferred().promise);

  await renderScreen(<DashboardScreen />, { server, services });

  expect(screen.getAllByText(/^Via del Pigneto \d+$/)[0]).toBeOnTheScreen();
});
