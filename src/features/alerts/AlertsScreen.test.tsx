import { act, fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import moment from 'moment';

import {
  advanceTime,
  createDeferred,
  createFakeServer,
  refuse,
  renderApp,
  renderScreen,
} from '@test/index';
import { pressButton } from '@test/press';

import { AlertsButton } from './AlertsButton';
import { AlertsScreen } from './AlertsScreen';

function buildAlert({ id = 'alert-1', createdAt = moment(), value = 306_000 } = {}) {
  const payload = {
    homeId: 'home-1',
    address: 'Via del Pigneto 83',
    zoneName: 'Pigneto',
    previousValue: 300_000,
    previousZoneEurM2: 3750,
    previousSemester: '2025-2',
    value,
    zoneEurM2: value / 80,
    semester: '2026-1',
  };
  return { id, kind: 'value', read: false, createdAt: createdAt.toISOString(), payload };
}

function buildPage(items, nextCursor = null) {
  return { items, nextCursor, unreadCount: items.length };
}

function createServer(alerts = [buildAlert()]) {
  return createFakeServer().on('GET /alerts', buildPage(alerts));
}

test('an alert shows both values and the zone prices behind them', async () => {
  await renderScreen(<AlertsScreen />, { server: createServer() });

  const card = screen.getByRole('button', { name: /Value up 2.0%/ });
  expect(card).toHaveTextContent(/€306,000.*was €300,000.*\+€6,000/);
  expect(card).toHaveTextContent(/2nd half of 2025.*€3,750\/m².*1st half of 2026.*€3,825\/m²/);
});

test('a fall is worded as a fall', async () => {
  await renderScreen(<AlertsScreen />, { server: createServer([buildAlert({ value: 288_000 })]) });

  expect(screen.getByRole('button', { name: /Value down 4.0%/ })).toHaveTextContent(/−€12,000/);
});

test('alerts are grouped by day', async () => {
  const times = [moment(), moment(), moment().subtract(1, 'day'), moment('2026-03-16T12:00')];
  const alerts = times.map((createdAt, index) => buildAlert({ id: `alert-${index}`, createdAt }));
  await renderScreen(<AlertsScreen />, { server: createServer(alerts) });

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Alerts', 'Today', 'Yesterday', '16 Mar 2026']);
});

test('opening an alert marks it read and shows the Value tab of its home', async () => {
  const server = createServer().on('POST /alerts/:id/read', null);
  await renderScreen(<AlertsScreen />, { server });

  await pressButton(/Value up/);

  expect(server.getRequests('POST /alerts/alert-1/read')).toHaveLength(1);
  expect(routerScreen).toHavePathnameWithParams('/homes/home-1?section=value');
});

test('marking all read shows before the server answers', async () => {
  const server = createServer().on('POST /alerts/read', () => createDeferred().promise);
  await renderScreen(<AlertsScreen />, { server });

  await pressButton('Mark all read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('a failure to mark all read is undone and reported', async () => {
  const { services } = await renderScreen(<AlertsScreen />, { server: createServer() });
  act(() => services.connectivity.setOnline(false));

  await pressButton('Mark all read');

  expect(screen.getByLabelText('Unread')).toBeOnTheScreen();
  expect(screen.getByText(/were not marked as read/)).toBeOnTheScreen();
});

test('the end of the list loads the next page', async () => {
  const server = createFakeServer().on('GET /alerts', ({ query }) =>
    query.cursor === 'next'
      ? buildPage([buildAlert({ id: 'alert-2', value: 288_000 })])
      : buildPage([buildAlert()], 'next'),
  );
  await renderScreen(<AlertsScreen />, { server });

  fireEvent(screen.getByText('Today'), 'endReached');
  await advanceTime(100);

  expect(screen.getAllByText(/^Value (up|down)/)).toHaveLength(2);
});

test('the alerts that the bell fetched open offline after a restart', async () => {
  const { services, unmount } = await renderScreen(<AlertsButton />, { server: createServer() });
  await advanceTime(100);
  unmount();
  await advanceTime(100);
  services.connectivity.setOnline(false);

  await renderScreen(<AlertsScreen />, { services });

  expect(screen.getByText('Value up 2.0%')).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const server = createFakeServer().on('GET /alerts', refuse(500, 'internal_error'));
  await renderScreen(<AlertsScreen />, { server });
  server.on('GET /alerts', buildPage([]));

  await pressButton('Try again');

  expect(screen.getByText('No alerts yet')).toBeOnTheScreen();
});

test('the bell names the unread count and opens the alerts', async () => {
  await renderScreen(<AlertsButton />, { server: createServer() });

  await pressButton('Alerts, 1 unread');

  expect(routerScreen).toHavePathname('/alerts');
});

test('an alert that arrives on another screen is offered in a toast', async () => {
  const { services } = await renderApp('/', { server: createServer() });

  act(() => services.socketFactory.emit('alertRaised', {}));
  await pressButton('View');

  expect(routerScreen).toHavePathname('/alerts');
});
