import { act, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import { Button } from '@/ui';
import { createJob, serveCoins } from '@test/coinFixtures';
import {
  createFakeServer,
  failNetwork,
  pressButton,
  refuse,
  renderScreen,
  TEST_PDF,
} from '@test/index';

import { PaidActionBar } from './PaidActionBar';
import { usePaidAction } from './usePaidAction';

const START_ROUTE = 'POST /ai/renovation';
const JOB_PATH = '/homes/home-1/renovation/jobs/job-1';
const JOB = createJob({ kind: 'renovation' });
const TIMEOUT = failNetwork(AxiosError.ETIMEDOUT);

function QuoteBar(options) {
  const action = usePaidAction({ kind: 'renovation', homeId: 'home-1', ...options });
  return (
    <PaidActionBar
      action={action}
      label="Get quote"
      onPress={() => action.open({ body: { roomCount: 2 } })}
    />
  );
}

function renderPdfPicker(start) {
  return <Button label="Choose a PDF" onPress={() => start({ file: TEST_PDF })} />;
}

function ScanBar() {
  const action = usePaidAction({
    kind: 'bill',
    homeId: 'home-1',
    renderInputPicker: renderPdfPicker,
  });
  return <PaidActionBar action={action} label="Scan bill" />;
}

async function openSheet({ element = <QuoteBar />, ...wallet } = {}) {
  const server = serveCoins(createFakeServer(), wallet).on(START_ROUTE, JOB);
  const view = await renderScreen(element, { server });
  await pressButton(/\(\d coins\)/);
  return view;
}

function getIdempotencyKeys(server) {
  return new Set(
    server.getRequests(START_ROUTE).map(({ config }) => config.headers.get('Idempotency-Key')),
  );
}

describe('the action bar', () => {
  test('states the cost and the balance', async () => {
    await renderScreen(<QuoteBar />, { server: serveCoins(createFakeServer()) });
    expect(screen.getByRole('button', { name: 'Get quote (3 coins)' })).toBeEnabled();
    expect(screen.getByText('You have 5 coins. You pay only if it succeeds.')).toBeVisible();
  });

  test('is disabled offline, with a notice', async () => {
    const { services } = await renderScreen(<QuoteBar />, {
      server: serveCoins(createFakeServer()),
    });
    act(() => services.connectivity.setOnline(false));
    expect(screen.getByRole('button', { name: 'Get quote (3 coins)' })).toBeDisabled();
    expect(screen.getByText('Services that use coins need a connection.')).toBeVisible();
  });
});

describe('the cost sheet', () => {
  test('sends the input with the confirmed cost and opens the job', async () => {
    const { server, getPathname } = await openSheet();
    await pressButton('Use 3 coins');
    expect(server.getBodies(START_ROUTE)).toEqual([
      { homeId: 'home-1', expectedCost: 3, roomCount: 2 },
    ]);
    expect(getPathname()).toBe(JOB_PATH);
  });

  test('starts nothing when the free alternative is chosen', async () => {
    const alternative = { label: 'Do it by hand', onPress: jest.fn() };
    const { server } = await openSheet({ element: <QuoteBar alternative={alternative} /> });
    await pressButton('Do it by hand');
    expect(alternative.onPress).toHaveBeenCalled();
    expect(server.getRequests(START_ROUTE)).toEqual([]);
  });

  test('asks again when the cost has changed', async () => {
    const { server } = await openSheet();
    serveCoins(server, { costs: { renovation: 4 } }).on(START_ROUTE, refuse(409, 'cost_changed'));
    await pressButton('Use 3 coins');
    expect(screen.getByText(/The cost has changed/)).toBeOnTheScreen();
    await pressButton('Use 4 coins');
    expect(server.getRequests(START_ROUTE).map(({ body }) => body.expectedCost)).toEqual([3, 4]);
    expect(getIdempotencyKeys(server).size).toBe(2);
  });

  test('uses a new key for a second job', async () => {
    const { server } = await openSheet({ element: <QuoteBar onStarted={jest.fn()} /> });
    await pressButton('Use 3 coins');
    await pressButton('Get quote (3 coins)');
    await pressButton('Use 3 coins');
    expect(getIdempotencyKeys(server).size).toBe(2);
  });

  test('links to a job that is already running for the home', async () => {
    const server = serveCoins(createFakeServer()).on('GET /ai/jobs', { items: [JOB] });
    const { getPathname } = await renderScreen(<QuoteBar />, { server });
    await pressButton('Get quote (3 coins)');
    await pressButton('View');
    expect(getPathname()).toBe(JOB_PATH);
  });
});

describe('too few coins', () => {
  test('block the action with a top-up prompt', async () => {
    await openSheet({ element: <ScanBar />, balance: 1 });
    expect(screen.getByText('You need 1 more coin to scan this bill.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Top up coins' })).toBeEnabled();
    expect(screen.queryByText('Choose a PDF')).toBeNull();
  });

  test('exclude the coins on hold', async () => {
    await openSheet({ balance: 5, reserved: 3 });
    expect(screen.getByText('You need 1 more coin to get this quote.')).toBeOnTheScreen();
  });

  test('prompt for a top-up when only the server knows', async () => {
    const { server } = await openSheet();
    serveCoins(server, { balance: 0 }).on(START_ROUTE, refuse(402, 'insufficient_coins'));
    await pressButton('Use 3 coins');
    expect(screen.getByText('You need 3 more coins to get this quote.')).toBeOnTheScreen();
  });

  test('keep the input through a top-up', async () => {
    const { server } = await openSheet({ balance: 1 });
    await pressButton('Top up coins');
    await pressButton('Buy 10 coins for €2.99');
    await pressButton('Use 3 coins');
    expect(server.getRequests(START_ROUTE)[0].body.roomCount).toBe(2);
  });
});

describe('after a timeout', () => {
  test('the same key finds the job that started', async () => {
    const { server, getPathname } = await openSheet();
    server.on(START_ROUTE, jest.fn().mockReturnValueOnce(TIMEOUT).mockReturnValue(JOB));
    await pressButton('Use 3 coins');
    expect(getPathname()).toBe(JOB_PATH);
    expect([...getIdempotencyKeys(server)]).toEqual([expect.any(String)]);
  });

  test('the sheet does not claim that nothing was charged', async () => {
    const { server } = await openSheet();
    server.on(START_ROUTE, TIMEOUT);
    await pressButton('Use 3 coins');
    expect(screen.getByText(/couldn’t confirm that it started/)).toBeOnTheScreen();
    expect(screen.queryByText(/No coins were charged/)).toBeNull();
  });

  test('a later check keeps the key, although the job has reserved the coins', async () => {
    const { server, getPathname } = await openSheet();
    serveCoins(server, { reserved: 3 }).on(START_ROUTE, TIMEOUT);
    await pressButton('Use 3 coins');
    server.on(START_ROUTE, JOB);
    await pressButton('Check again');
    expect(getPathname()).toBe(JOB_PATH);
    expect(getIdempotencyKeys(server).size).toBe(1);
  });
});

describe('a picked file', () => {
  test('is kept when the cost changes', async () => {
    const { server } = await openSheet({ element: <ScanBar /> });
    serveCoins(server, { costs: { bill: 4 } }).on('POST /ai/bill', refuse(409, 'cost_changed'));
    await pressButton('Choose a PDF');
    await pressButton('Use 4 coins');
    expect(server.getRequests('POST /ai/bill')[1].body).toEqual({
      homeId: 'home-1',
      expectedCost: '4',
      file: TEST_PDF,
    });
  });

  test('can be replaced when the server refuses it', async () => {
    const { server } = await openSheet({ element: <ScanBar /> });
    server.on('POST /ai/bill', refuse(413, 'request_entity_too_large'));
    await pressButton('Choose a PDF');
    expect(screen.getByRole('alert')).toHaveTextContent(/too large.*No coins were charged/);
    expect(screen.getByRole('button', { name: 'Choose a PDF' })).toBeEnabled();
  });
});
