import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { buildHome, buildUncoveredHome } from '@test/homeFixtures';
import {
  advanceTime,
  createFakeServer,
  pressButton,
  pressControl,
  refuse,
  renderScreen,
} from '@test/index';
import { buildListingDetail } from '@test/listingFixtures';

import { NeighbourhoodScreen } from './NeighbourhoodScreen';

const REPORT_ROUTE = 'GET /neighbourhood-report';
const ZONE = buildHome().zone;
const ZONE_PARAMS = { zoneId: ZONE.id };
const CITY = { id: 'H501', name: 'Rome', localName: 'Roma', mapAttribution: null };

function buildTopic(topic, category, nearbyCount, place?) {
  const hasData = nearbyCount !== null;
  const places = place ? [{ detail: '', lat: 41.89, lng: 12.53, ...place }] : [];
  return {
    topic,
    nearbyCount,
    cityMedianCount: hasData ? 1 : null,
    zonesWithFewerPct: hasData ? 40 * nearbyCount : null,
    categories: [{ category, nearbyCount, places }],
  };
}

const REPORT = {
  city: CITY,
  zone: ZONE,
  lat: 41.8889,
  lng: 12.5262,
  walkingRadiusM: 800,
  prices: {
    rank: 52,
    rankedZoneCount: 213,
    grossYieldPct: 5.12,
    history: [],
    cityMedianEurM2: 2700,
    cityMonthlyRentEurM2: 12.5,
    cityGrossYieldPct: 5.6,
    cityHistory: [],
  },
  topics: [
    buildTopic('transport', 'metro_station', 2, { name: 'Lodi', distanceM: 236 }),
    buildTopic('schools', 'nursery', null),
    buildTopic('health', 'emergency_room', 0, { name: 'Vannini', lat: 41.87, distanceM: 2140 }),
  ],
};

async function openScreen(params, report: unknown = { report: REPORT }) {
  const server = createFakeServer()
    .on(REPORT_ROUTE, report)
    .on('GET /homes', { items: [buildHome(), buildUncoveredHome()], nextCursor: null })
    .on('GET /cities', { items: [CITY] })
    .on('GET /zones', { city: CITY, items: [ZONE] })
    .on('GET /addresses', { items: [{ address: 'Via del Pigneto 1', lat: 41.9, lng: 12.5 }] })
    .on('GET /listings/listing-1', buildListingDetail({ lat: 41.889, lng: 12.527 }));
  const view = await renderScreen(<NeighbourhoodScreen />, { server });
  act(() => router.setParams(params));
  await advanceTime();
  await advanceTime();
  return view;
}

async function searchPlaces(query) {
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(1000);
  await advanceTime();
}

test.each([
  ['rank', '52 of 213'],
  ['yield', '5.1%'],
  ['comparison with the city', /More than 80% of zones/],
])('a report has the %s', async (_figure, text) => {
  await openScreen(ZONE_PARAMS);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('a report has the distance to a nearby place', async () => {
  await openScreen(ZONE_PARAMS);

  expect(screen.getByRole('button', { name: /Lodi/ })).toHaveTextContent(/240\sm/);
});

test('missing data differs from none nearby', async () => {
  await openScreen(ZONE_PARAMS);

  expect(screen.getByText('No data for Rome')).toBeOnTheScreen();
  expect(screen.getByText('—')).toBeOnTheScreen();
  expect(screen.getByText(/None nearby/)).toBeOnTheScreen();
});

test('a topic that lacks a category is marked as partial', async () => {
  const topic = buildTopic('health', 'emergency_room', 0);
  topic.categories.push({ category: 'pharmacy', nearbyCount: null, places: [] });
  await openScreen(ZONE_PARAMS, { report: { ...REPORT, topics: [topic] } });

  expect(screen.getByText(/partial data/)).toBeOnTheScreen();
});

test('a chip changes the listed places', async () => {
  await openScreen(ZONE_PARAMS);

  await pressControl('Health', 'radio');

  expect(screen.getByRole('button', { name: /Vannini/ })).toHaveTextContent(/2\.1\skm/);
  expect(screen.queryByText('Lodi')).toBeNull();
});

test('the map zooms out to a selected place beyond the radius', async () => {
  const { services } = await openScreen(ZONE_PARAMS);
  fireEvent(screen.getByLabelText('Map of nearby places'), 'viewportChange', {});
  await pressControl('Health', 'radio');

  await pressButton(/Vannini/);

  const [[initialCamera], [camera]] = services.MapSurface.moveTo.mock.calls;
  expect(camera.zoom).toBeLessThan(initialCamera.zoom);
});

test('a zone without a quotation keeps its places', async () => {
  const zone = { ...ZONE, medianEurM2: null };
  await openScreen(ZONE_PARAMS, { report: { ...REPORT, zone } });

  expect(screen.getByText('No price for this zone')).toBeOnTheScreen();
  expect(screen.getByText('Lodi')).toBeOnTheScreen();
});

test.each([
  [{ homeId: 'home-1' }, { lat: 41.8889, lng: 12.5262 }],
  [{ listingId: 'listing-1' }, { lat: 41.889, lng: 12.527 }],
  [
    { lat: '41.9', lng: '12.5' },
    { lat: 41.9, lng: 12.5 },
  ],
])('%j requests its point', async (params, expectedPoint) => {
  const { server } = await openScreen(params);

  const [{ query }] = server.getRequests(REPORT_ROUTE);
  expect({ lat: Number(query.lat), lng: Number(query.lng) }).toEqual(expectedPoint);
});

test.each([{ lat: '45.07', lng: '7.68' }, { homeId: 'home-2' }])(
  '%j is outside coverage',
  async (params) => {
    await openScreen(params, { report: null });

    expect(screen.getByText('No report for this place')).toBeOnTheScreen();
  },
);

test('a failed request can be retried', async () => {
  const { server } = await openScreen(ZONE_PARAMS, refuse(500, 'internal_error'));
  server.on(REPORT_ROUTE, { report: REPORT });

  await pressButton('Try again');

  expect(screen.getByText('52 of 213')).toBeOnTheScreen();
});

test.each([{}, { lat: 'north', lng: '12' }])('%j offers the user’s homes', async (params) => {
  await openScreen(params);

  await pressButton(/Via del Pigneto 83/);

  expect(screen).toHavePathnameWithParams('/tools/neighbourhood?homeId=home-1');
});

test('a searched zone opens its report', async () => {
  await openScreen({});
  await searchPlaces('pigneto');

  await pressButton(/^\W*Pigneto/);

  expect(screen).toHavePathnameWithParams(`/tools/neighbourhood?zoneId=${ZONE.id}`);
});

test('a searched address opens the report of its point', async () => {
  await openScreen({});
  await searchPlaces('pigneto');

  await pressButton(/Via del Pigneto 1/);

  expect(screen).toHaveSearchParams(expect.objectContaining({ lat: '41.9', lng: '12.5' }));
});
