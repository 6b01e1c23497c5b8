import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { createFakeServer, fillFields, pressButton, pressControl, renderScreen } from '@test/index';

import { SavedSearchesScreen } from './SavedSearchesScreen';
import { SaveSearchButton } from './SaveSearchButton';

function buildSearch(fields = {}) {
  const filters = { amenities: ['lift', 'balcony'], minRooms: null };
  return { id: 'search-1', name: 'First home', alert: true, filters, ...fields };
}

function createServer(...items) {
  return createFakeServer()
    .on('GET /saved-searches', { items, nextCursor: null })
    .on('POST /saved-searches', ({ body }) => body)
    .on('PATCH /saved-searches/:id', ({ body }) => buildSearch(body))
    .on('DELETE /saved-searches/:id', null);
}

test('a search is saved with its filters, a suggested name and alerts on', async () => {
  const filters = { maxPriceEur: 350_000 };
  const { server } = await renderScreen(<SaveSearchButton filters={filters} />, {
    server: createServer(),
  });

  await pressButton('Save search');
  await pressButton('Save');

  expect(server.getRequests('POST /saved-searches')).toMatchObject([
    { body: { filters, alert: true, name: expect.stringContaining('350') } },
  ]);
});

test('saved filters are recognized in any order and without their unset values', async () => {
  const server = createServer(buildSearch());
  await renderScreen(<SaveSearchButton filters={{ amenities: ['balcony', 'lift'] }} />, { server });

  expect(screen.getByRole('button', { name: 'Search saved' })).toBeOnTheScreen();
});

test('the limit is explained before anything is typed', async () => {
  const server = createServer(...times(20, (index) => buildSearch({ id: `search-${index}` })));
  await renderScreen(<SaveSearchButton filters={{}} />, { server });

  await pressButton('Save search');

  expect(screen.getByText('You have 20 saved searches')).toBeOnTheScreen();
});

test('the switch turns alerts off', async () => {
  const { server } = await renderScreen(<SavedSearchesScreen />, {
    server: createServer(buildSearch()),
  });

  await pressControl('Alert me', 'switch');

  expect(server.getRequests('PATCH /saved-searches/search-1')).toMatchObject([
    { body: { alert: false } },
  ]);
});

test('a rename shows in the list', async () => {
  await renderScreen(<SavedSearchesScreen />, { server: createServer(buildSearch()) });
  await pressButton('Edit First home');

  await fillFields({ Name: 'Near work' });
  await pressButton('Save');

  expect(screen.getByText('Near work')).toBeOnTheScreen();
});

test('a deleted search leaves the list', async () => {
  await renderScreen(<SavedSearchesScreen />, { server: createServer(buildSearch()) });
  await pressButton('Edit First home');

  await pressButton('Delete search');
  await pressButton('Delete');

  expect(screen.getByText('No saved searches yet')).toBeOnTheScreen();
});
