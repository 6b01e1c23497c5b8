import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { advanceTime, createFakeServer, pressButton, refuse, renderScreen } from '@test/index';
import { buildListingCard } from '@test/listingFixtures';

import { MarketMap } from './MarketMap';

const CITY = {
  id: 'H501',
  centerLat: 41.9,
  centerLng: 12.5,
  bounds: { west: 12.2, south: 41.6, east: 12.9, north: 42.2 },
  revision: 'revision-1',
  hasApproximateOutlines: true,
  mapAttribution: null,
};
const ZONE = {
  id: 'H501-C30',
  code: 'C30',
  name: 'Pigneto',
  semester: '2026-1',
  minEurM2: 3100,
  maxEurM2: 4300,
  medianEurM2: 3700,
  growth12mPct: 8,
  polygon: { type: 'MultiPolygon', coordinates: [] },
};
const HISTORY = [
  { semester: '2025-2', medianEurM2: 3500 },
  { semester: '2026-1', medianEurM2: 3700 },
];
const POINT_BOUNDS = { west: 12.53, south: 41.89, east: 12.53, north: 41.89 };
const PIN = {
  id: 'pin-1',
  lat: 41.89,
  lng: 12.53,
  count: 2,
  priceEur: 236_000,
  bounds: POINT_BOUNDS,
};
const LISTINGS = [236_000, 310_000].map((priceEur) =>
  buildListingCard({ id: `listing-${priceEur}`, priceEur }),
);

function createServer(pin = PIN) {
  return createFakeServer()
    .on('GET /cities', { items: [CITY] })
    .on('GET /zones', { city: CITY, items: [ZONE] })
    .on('GET /zones/:id', { ...ZONE, history: HISTORY })
    .on('POST /listings/pins', { items: [pin], total: 2 })
    .on('POST /listings/count', { total: 2 })
    .on('POST /listings/search', { items: LISTINGS, nextCursor: null, total: 2 });
}

async function fireMapEvent(eventName, ...eventArguments) {
  fireEvent(screen.getByLabelText('Map'), eventName, ...eventArguments);
  await advanceTime(100);
}

async function renderMap({ filters = {}, server = createServer(), ...options } = {}) {
  const onChangeFilters = jest.fn();
  const result = await renderScreen(
    <MarketMap city={CITY} filters={filters} onChangeFilters={onChangeFilters} topInset={0} />,
    { server, ...options },
  );
  await fireMapEvent('viewportChange', {
    center: [12.5, 41.9],
    zoom: 11,
    bounds: [12.4, 41.8, 12.6, 42],
  });
  return { ...result, onChangeFilters };
}

function pressZone() {
  return fireMapEvent('press', [12.53, 41.89], { properties: { zoneId: ZONE.id } });
}

async function drawStroke(points) {
  await pressButton('Draw area');
  act(() => fireGestureHandler(getByGestureTestId('draw-area'), points));
  await advanceTime(100);
}

test('a tapped zone shows its price, range, growth and history', async () => {
  await renderMap();

  await pressZone();

  expect(screen.getByText('From €3,100 to €4,300/m²')).toBeOnTheScreen();
  expect(screen.getByText('+8.0%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Zone price history')).toHaveAccessibilityValue({
    text: /€3,700\/m²/,
  });
});

test('searching a zone replaces the location and keeps the other filters', async () => {
  const { onChangeFilters } = await renderMap({ filters: { street: 'Via Appia', minRooms: 3 } });
  await pressZone();

  await pressButton('See 2 homes in this zone');

  expect(onChangeFilters).toHaveBeenCalledWith({ zoneIds: [ZONE.id], minRooms: 3 });
});

test('a tapped cluster zooms in on its listings', async () => {
  const server = createServer({ ...PIN, bounds: { ...POINT_BOUNDS, east: 12.532 } });
  const { services } = await renderMap({ server });

  await pressButton('2 homes from €236,000');

  expect(services.MapSurface.moveTo).toHaveBeenCalledWith({
    center: [expect.closeTo(12.531, 5), expect.closeTo(41.89, 5)],
    zoom: 15,
  });
});

test('a tapped pin previews every listing at its point', async () => {
  await renderMap();

  await pressButton('2 homes from €236,000');

  expect(screen.getByText('€236,000')).toBeOnTheScreen();
  expect(screen.getByText('€310,000')).toBeOnTheScreen();
});

test('a line asks to draw again and leaves the search unchanged', async () => {
  const { onChangeFilters } = await renderMap();

  await drawStroke([100, 150, 200, 250].map((offset) => ({ x: offset, y: offset })));

  expect(screen.getByText(/Draw again/)).toBeOnTheScreen();
  expect(onChangeFilters).not.toHaveBeenCalled();
});

test('pins that failed to load can be retried', async () => {
  const server = createServer().on('POST /listings/pins', refuse(500, 'internal_error'));
  await renderMap({ server });
  server.on('POST /listings/pins', { items: [PIN], total: 2 });

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: '2 homes from €236,000' })).toBeOnTheScreen();
});

test('zone prices open offline after a restart', async () => {
  const { services } = await renderMap();
  screen.unmount();
  await renderMap({ isOnline: false, services: { storageProvider: services.storageProvider } });

  await pressZone();

  expect(screen.getByText('€3,700/m²')).toBeOnTheScreen();
});

test('the map of the city is downloaded in both colour schemes', async () => {
  const { services } = await renderMap();

  expect(services.offlineMaps.downloadRegion.mock.lastCall[0]).toMatchObject({
    revision: 'revision-1',
    styleUrls: [
      'https://api.soglia.test/maps/H501/styles/light.json',
      'https://api.soglia.test/maps/H501/styles/dark.json',
    ],
  });
});

test('a city with approximate outlines says so on the map', async () => {
  await renderMap();

  expect(screen.getByText(/Outlines are approximate/)).toBeOnTheScreen();
});
