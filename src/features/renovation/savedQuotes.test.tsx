import { act, screen } from '@testing-library/react-native';

import { pressButton, refuse, renderApp, respondWithFile } from '@test/index';
import { buildQuote, createQuoteServer } from '@test/quoteFixtures';

const LIST_PATH = '/homes/home-1/renovation';
const API_PATH = '/homes/home-1/renovation-quotes';

function openQuote(overrides = {}) {
  const server = createQuoteServer({ quotes: [buildQuote(overrides)] });
  return renderApp(`${LIST_PATH}/quote-1`, { server });
}

test('a group expands to its codes, quantities and unit prices', async () => {
  await openQuote();

  await pressButton(/Painting/);

  expect(screen.getByText('A20.01.13.a.2 · 200 m² × €12.17')).toBeOnTheScreen();
});

test('a quote names the edition of its prices', async () => {
  await openQuote();

  expect(screen.getByText(/Regione Lazio price list, 2023 edition/)).toBeOnTheScreen();
});

test('the added value of partial works states their share', async () => {
  await openQuote();

  expect(screen.getByText(/These works are 5% of one by cost/)).toBeOnTheScreen();
});

test('added value is a dash without a valuation', async () => {
  await openQuote({ addedValue: null });

  expect(screen.getByText('—')).toBeOnTheScreen();
});

test('sharing passes the PDF to the share sheet', async () => {
  const file = { base64: 'JVBERg==', mimeType: 'application/pdf' };
  const { server, services } = await openQuote();
  server.on(`GET ${API_PATH}/quote-1/pdf`, respondWithFile(file));

  await pressButton('Share PDF');

  expect(services.fileSharer.shareFile).toHaveBeenCalledWith(
    file,
    expect.stringMatching(/quote\.pdf$/),
  );
});

test('a saved quote opens offline', async () => {
  const server = createQuoteServer({ quotes: [buildQuote()] });
  const { services } = await renderApp(LIST_PATH, { server });
  await act(async () => services.connectivity.setOnline(false));

  await pressButton(/€2,677/);

  expect(screen.getByText('€2,677.40')).toBeOnTheScreen();
});

test('a deleted quote leaves the list', async () => {
  const { server } = await openQuote();
  server
    .on(`DELETE ${API_PATH}/quote-1`, null)
    .on(`GET ${API_PATH}`, { items: [], nextCursor: null });
  await pressButton('Delete quote');

  await pressButton('Delete');

  expect(server.getRequests(`DELETE ${API_PATH}/quote-1`)).toHaveLength(1);
  expect(screen.getByText('Know the cost before you call a builder')).toBeOnTheScreen();
});

test('a list that failed to load can be retried', async () => {
  const server = createQuoteServer().on(`GET ${API_PATH}`, refuse(500, 'internal_error'));
  await renderApp(LIST_PATH, { server });
  server.on(`GET ${API_PATH}`, { items: [buildQuote()], nextCursor: null });

  await pressButton('Try again');

  expect(screen.getByText('€2,677')).toBeOnTheScreen();
});

test('a link to a deleted quote says that it is gone', async () => {
  await openQuote({ id: 'quote-2' });

  expect(screen.getByText('This quote is gone')).toBeOnTheScreen();
});
