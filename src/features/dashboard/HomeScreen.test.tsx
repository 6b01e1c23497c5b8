import { fireEvent, screen } from '@testing-library/react-native';

import { buildHome, buildUncoveredHome } from '@test/homeFixtures';
import {
  advanceTime,
  createDeferred,
  createFakeServer,
  pressButton,
  refuse,
  renderApp,
} from '@test/index';

function renderRoute(path, homesHandler) {
  return renderApp(path, { server: createFakeServer().on('GET /homes', homesHandler) });
}

function renderHome(home, query = '') {
  return renderRoute(`/homes/${home.id}${query}`, { items: [home], nextCursor: null });
}

test('the header summarizes the home', async () => {
  await renderHome(buildHome({ rooms: 3 }));

  expect(await screen.findByText('Pigneto · 80 m² · 3 rooms')).toBeOnTheScreen();
});

test.each([
  ['', 'Home'],
  ['?section=value', 'Value'],
  ['?section=finances', 'Finances'],
  ['?section=unknown', 'Home'],
])('the query "%s" selects the %s section', async (query, expectedLabel) => {
  await renderHome(buildHome(), query);

  expect(await screen.findByRole('tab', { name: expectedLabel })).toBeSelected();
});

test('a tab replaces the section', async () => {
  await renderHome(buildHome(), '?section=value');

  fireEvent.press(await screen.findByRole('tab', { name: 'Home' }));
  await advanceTime();

  expect(screen.getByText('About this home')).toBeOnTheScreen();
});

test.each([
  ['floor', -1, /Basement/],
  ['floor', 0, /Ground floor/],
  ['floor', 3, /3rd floor/],
  ['floor', null, /—/],
  ['lift', false, /No/],
  ['bathrooms', 0, /0/],
  ['year', 1962, /1962/],
])('the fact %s with value %p reads %p', async (name, value, expectedText) => {
  await renderHome(buildHome({ [name]: value }));

  expect(await screen.findByTestId(`fact-${name}`)).toHaveTextContent(expectedText);
});

test('the zone names its source and semester', async () => {
  await renderHome(buildHome());

  expect(await screen.findByText(/Agenzia Entrate - OMI, .*2026/)).toBeOnTheScreen();
});

test('a home outside the covered cities says why it has no value', async () => {
  await renderHome(buildUncoveredHome());

  expect(await screen.findByText('Valuation not yet available in this city')).toBeOnTheScreen();
});

test('shows a skeleton until the home loads', async () => {
  await renderRoute('/homes/home-1', () => createDeferred().promise);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('a failed load is not reported as a missing home', async () => {
  await renderRoute('/homes/home-1', refuse(500, 'internal_server_error'));

  expect(await screen.findByText('Couldn’t load your homes')).toBeOnTheScreen();
});

test('an unknown home leads back to the list', async () => {
  const view = await renderRoute('/homes/unknown', { items: [], nextCursor: null });

  fireEvent.press(await screen.findByRole('button', { name: 'Go to your homes' }));
  await advanceTime();

  expect(view.getPathname()).toBe('/');
});

test.each([
  [/Add manually/, '/homes/home-1/bills/new'],
  [/Utilities centre/, '/homes/home-1/bills'],
  [/Estimate your IMU/, '/homes/home-1/ownership'],
])('%s in the Finances section opens %s', async (name, expectedPath) => {
  const view = await renderHome(buildHome(), '?section=finances');

  await pressButton(name);

  expect(view.getPathname()).toBe(expectedPath);
});
