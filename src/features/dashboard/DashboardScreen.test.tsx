import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getToday } from '@/format';
import { buildHome, buildMortgage, buildUncoveredHome } from '@test/homeFixtures';
import {
  advanceTime,
  createDeferred,
  createFakeServer,
  pressControl,
  refuse,
  renderScreen,
  TEST_PHOTO,
} from '@test/index';

import { DashboardScreen } from './DashboardScreen';

function buildPage(...homes) {
  return { items: homes, nextCursor: null };
}

function renderDashboard(homesHandler) {
  const server = createFakeServer().on('GET /homes', homesHandler);
  return renderScreen(<DashboardScreen />, { server });
}

async function pullToRefresh() {
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await advanceTime(100);
}

test('shows a skeleton during the first load', async () => {
  await renderDashboard(() => createDeferred().promise);

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});

test('the total is a dash without homes', async () => {
  await renderDashboard(buildPage());

  expect(screen.getByTestId('portfolio-total')).toHaveTextContent('—');
});

test('equity and mortgage are dashes without homes', async () => {
  await renderDashboard(buildPage());

  expect(screen.getByText('Net equity')).toBeOnTheScreen();
  expect(screen.queryByText('€0')).not.toBeOnTheScreen();
});

test('the empty state opens the new-home form', async () => {
  const view = await renderDashboard(buildPage());

  await pressControl('Add your first home');

  expect(view.getPathname()).toBe('/homes/new');
});

test('shows the total and its 12-month change', async () => {
  await renderDashboard(buildPage(buildHome(), buildHome({ id: 'home-2' })));

  expect(screen.getByText('Your 2 homes are worth')).toBeOnTheScreen();
  expect(screen.getByTestId('portfolio-total')).toHaveTextContent('€592,000');
  expect(screen.getByText('+€44,000 in 12 months')).toBeOnTheScreen();
});

test('states how many homes a partial total covers', async () => {
  await renderDashboard(buildPage(buildHome(), buildUncoveredHome()));

  expect(screen.getByText(/1 of 2 homes/)).toBeOnTheScreen();
});

test('a failed first load can be retried', async () => {
  const { server } = await renderDashboard(refuse(500, 'internal_server_error'));
  server.on('GET /homes', buildPage(buildHome()));

  await pressControl('Try again');

  expect(screen.getByText('Via del Pigneto 83')).toBeOnTheScreen();
});

test('pull to refresh loads a home added on another phone', async () => {
  const { server } = await renderDashboard(buildPage());
  server.on('GET /homes', buildPage(buildHome()));

  await pullToRefresh();

  expect(screen.getByText('Via del Pigneto 83')).toBeOnTheScreen();
});

test('a failed refresh is reported beside the cached homes', async () => {
  const { server } = await renderDashboard(buildPage(buildHome()));
  server.on('GET /homes', refuse(500, 'internal_server_error'));

  await pullToRefresh();

  expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen();
  expect(screen.getByText('Via del Pigneto 83')).toBeOnTheScreen();
});

test('scrolling the cards selects another home', async () => {
  await renderDashboard(buildPage(buildHome(), buildUncoveredHome({ areaM2: 55 })));

  fireEvent.scroll(screen.getByTestId('home-carousel'), {
    nativeEvent: { contentOffset: { x: 600, y: 0 } },
  });

  expect(screen.getByTestId('fact-area')).toHaveTextContent(/55\sm²/);
});

test('the selected card opens its home', async () => {
  const view = await renderDashboard(buildPage(buildHome()));

  await pressControl(/Via del Pigneto 83/);

  expect(view.getPathname()).toBe('/homes/home-1');
});

test('a section tab opens that section of the selected home', async () => {
  const view = await renderDashboard(buildPage(buildHome()));

  await pressControl('Value', 'tab');

  expect(view.getPathnameWithParams()).toBe('/homes/home-1?section=value');
});

test('the next step of a new home opens its form', async () => {
  const view = await renderDashboard(buildPage(buildHome()));

  await pressControl(/Refine the estimate/);

  expect(view.getPathname()).toBe('/homes/home-1/edit');
});

test('the placeholder uploads a picked photo as the cover', async () => {
  const { server } = await renderDashboard(buildPage(buildHome()));
  server.on('PUT /homes/:id/cover', buildHome({ coverPhotoUrl: '/homes/home-1/photos/1' }));

  await pressControl('Add a photo');
  await pressControl('Choose from gallery');

  expect(server.getRequests('PUT /homes/home-1/cover')).toMatchObject([
    { body: { file: TEST_PHOTO } },
  ]);
});

test('a cover picked offline is shown as waiting', async () => {
  const { services } = await renderDashboard(buildPage(buildHome()));
  act(() => services.connectivity.setOnline(false));

  await pressControl('Add a photo');
  await pressControl('Take a photo');

  expect(await screen.findByLabelText('Cover photo')).toBeOnTheScreen();
  expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
});

test('the hero shows the net equity and the mortgage left', async () => {
  await renderDashboard(
    buildPage(buildHome({ mortgage: buildMortgage({ startDate: getToday() }) })),
  );

  expect(screen.getByRole('button', { name: /Net equity/ })).toHaveTextContent(
    /Net equity€96,000Mortgage left€200,000/,
  );
});

test('the hero opens the portfolio', async () => {
  const view = await renderDashboard(buildPage(buildHome()));

  await pressControl(/Net equity/);

  expect(view.getPathname()).toBe('/portfolio');
});

test('the costs tile opens the finances of the selected home', async () => {
  const view = await renderDashboard(buildPage(buildHome()));

  await pressControl(/Costs in/);

  expect(view.getPathnameWithParams()).toBe('/homes/home-1?section=finances');
});

test('an added home becomes the selected one', async () => {
  const { server } = await renderDashboard(buildPage(buildHome()));
  server.on('GET /homes', buildPage(buildHome(), buildUncoveredHome()));

  await pullToRefresh();

  expect(screen.getByRole('button', { name: /Via Toledo/ })).toBeSelected();
});

test('a sold home is listed apart, without a value or a next step', async () => {
  await renderDashboard(buildPage(buildHome({ soldOn: '2026-03-02', soldPriceEur: 231_000 })));

  expect(screen.getByText('€231,000 · 2 Mar 2026')).toBeOnTheScreen();
  expect(screen.getByTestId('portfolio-total')).toHaveTextContent('—');
  expect(screen.queryByText(/Next step/i)).toBeNull();
});

test('a home without the soldOn field is not sold', async () => {
  await renderDashboard(buildPage(buildHome({ soldOn: undefined })));

  expect(screen.queryByText('Sold homes')).toBeNull();
  expect(screen.getByTestId('portfolio-total')).toHaveTextContent(/€/);
});
