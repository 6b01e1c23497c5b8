import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createDeferred,
  createFakeServer,
  fillFields,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
} from '@test/index';
import { buildListingCard, buildListingDetail } from '@test/listingFixtures';

import { MarketScreen } from './MarketScreen';

const SEARCH_ROUTE = 'POST /listings/search';
const ROME = { id: 'H501', name: 'Rome', localName: 'Roma' };
const MILAN = { id: 'F205', name: 'Milan', localName: 'Milano' };
const { zone: PIGNETO } = buildListingDetail();

function buildPage(items) {
  return { items, nextCursor: null, total: items.length };
}

async function renderMarket(cities = [ROME]) {
  const server = createFakeServer()
    .on('GET /cities', { items: cities })
    .on('GET /zones', { city: ROME, items: [PIGNETO] })
    .on('POST /listings/count', ({ body }) => ({ total: body.maxPriceEur ? 12 : 64 }))
    .on(SEARCH_ROUTE, buildPage([buildListingCard()]));
  await renderScreen(<MarketScreen />, { server });
  await advanceTime(100);
  return server;
}

test('a sheet counts the homes of a filter before it is applied', async () => {
  await renderMarket();

  await pressButton('How much?');
  await pressButton('€350k');
  await advanceTime(300);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Show 12 homes' })).toBeOnTheScreen();
});

test('a count that the server stopped is written as a lower bound', async () => {
  const server = await renderMarket();
  server.on('POST /listings/count', { total: 1001 });

  await pressButton('How much?');
  await pressButton('€350k');
  await advanceTime(300);
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Show 1,000+ homes' })).toBeOnTheScreen();
});

test('a maximum below the minimum is refused beside its field', async () => {
  await renderMarket();

  await pressButton('How much?');
  await fillFields({ 'Minimum price': '300.000', 'Maximum price': '200.000' });
  await pressButton(/^Show/);

  expect(screen.getByText('Below the minimum')).toBeOnTheScreen();
});

test('a suggested zone becomes the value of its pill', async () => {
  await renderMarket();

  await fillFields({ 'Zone or street': 'pi' });
  await pressButton(/^Pigneto/);

  expect(screen.getByRole('button', { name: 'Where? Pigneto' })).toBeSelected();
});

test('the previous results stay while the next search loads', async () => {
  const server = await renderMarket();
  server.on(SEARCH_ROUTE, () => createDeferred().promise);

  await pressControl(/Price cuts/, 'checkbox');

  expect(server.getBodies(SEARCH_ROUTE).at(-1)).toMatchObject({ hasRecentPriceCut: true });
  expect(screen.getByText('€236,000')).toBeOnTheScreen();
});

test('a failed search does not show the results of the previous one', async () => {
  const server = await renderMarket();
  server.on(SEARCH_ROUTE, refuse(500, 'internal_error'));

  await pressControl(/Price cuts/, 'checkbox');

  expect(screen.getByText('We couldn’t load the homes')).toBeOnTheScreen();
  expect(screen.queryByText('€236,000')).toBeNull();
});

test('a search without results offers to remove each filter', async () => {
  const server = await renderMarket();
  server.on(SEARCH_ROUTE, ({ body }) =>
    buildPage(body.hasRecentPriceCut ? [] : [buildListingCard()]),
  );
  await pressControl(/Price cuts/, 'checkbox');

  await pressButton('Remove Price cuts');

  expect(screen.getByText('€236,000')).toBeOnTheScreen();
});

test('the end of the list appends the page of the cursor', async () => {
  const server = await renderMarket();
  const firstPage = { ...buildPage([buildListingCard()]), nextCursor: 'page-2' };
  const secondPage = buildPage([buildListingCard({ id: 'listing-2', priceEur: 410_000 })]);
  server.on(SEARCH_ROUTE, ({ body }) => (body.cursor === 'page-2' ? secondPage : firstPage));
  await pressControl(/Price cuts/, 'checkbox');

  fireEvent(screen.getByText('€236,000'), 'endReached');
  await advanceTime(100);

  expect(screen.getAllByTestId('listing-card')).toHaveLength(2);
});

test('a single city has no picker', async () => {
  await renderMarket();

  expect(screen.queryByRole('button', { name: /^City/ })).toBeNull();
});

test('picking a second city searches it', async () => {
  const server = await renderMarket([ROME, MILAN]);

  await pressButton('City: Rome');
  await pressControl('Milan', 'radio');

  expect(screen.getByRole('button', { name: 'City: Milan' })).toBeOnTheScreen();
  expect(server.getBodies(SEARCH_ROUTE).at(-1)).toMatchObject({ cityId: MILAN.id });
});
