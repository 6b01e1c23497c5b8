import { act, screen } from '@testing-library/react-native';

import { buildChat, buildVisit, CONFIRMED_VISIT_FIELDS } from '@test/chatFixtures';
import { createFakeServer, pressButton, pressControl, refuse, renderScreen } from '@test/index';

import { VisitCard } from './VisitCard';
import { VisitSheet } from './VisitSheet';

const VISITS_PATH = '/chats/thread-1/visits';
const CONFIRM_ROUTE = `POST ${VISITS_PATH}/visit-1/confirm`;

function createServer(items) {
  return createFakeServer().on(`GET ${VISITS_PATH}`, { items, nextCursor: null });
}

function renderCard(server, chat = buildChat()) {
  return renderScreen(<VisitCard chat={chat} visitId="visit-1" />, { server });
}

function renderSheet(server, chat = buildChat()) {
  return renderScreen(<VisitSheet visible chat={chat} onClose={() => {}} />, { server });
}

async function chooseTimes(...times) {
  const lastDay = screen.getAllByRole('radio').at(-1);
  await pressControl(lastDay.props.accessibilityLabel, 'radio');
  for (const time of times) await pressControl(time, 'checkbox');
}

test('a proposal has at most three times, earliest first', async () => {
  const server = createServer([]).on(`POST ${VISITS_PATH}`, buildVisit());
  await renderSheet(server);

  await chooseTimes('15:00', '10:30', '18:00', '19:00');
  expect(screen.getByRole('alert')).toHaveTextContent(/up to three times/);
  await pressButton('Propose 3 times');

  const [{ times }] = server.getBodies(`POST ${VISITS_PATH}`);
  const romeTimes = times.map((time) =>
    new Date(time).toLocaleTimeString('en-GB', { timeZone: 'Europe/Rome', timeStyle: 'short' }),
  );
  expect(romeTimes).toEqual(['10:30', '15:00', '18:00']);
});

test('new times replace the open visit', async () => {
  const route = `POST ${VISITS_PATH}/visit-1/reschedule`;
  const server = createServer([buildVisit()]).on(route, buildVisit({ id: 'visit-2' }));
  await renderSheet(server);

  await chooseTimes('10:30');
  await pressButton('Propose this time');

  expect(server.getRequests(route)).toHaveLength(1);
});

test.each([
  ['proposing', renderSheet],
  ['confirming', renderCard],
])('the seller is told of the disclosure before %s', async (_action, renderView) => {
  await renderView(createServer([buildVisit()]), buildChat({ role: 'seller' }));

  expect(screen.getByText(/your home’s exact address/)).toBeOnTheScreen();
});

test('a double booking is explained', async () => {
  const server = createServer([buildVisit()]).on(CONFIRM_ROUTE, refuse(409, 'visit_time_taken'));
  await renderCard(server);

  await pressControl(/10 Jan, 15:00/, 'radio');
  await pressButton('Confirm visit');

  expect(server.getBodies(CONFIRM_ROUTE)).toEqual([{ startsAt: '2099-01-10T14:00:00Z' }]);
  expect(screen.getByRole('alert')).toHaveTextContent(/Another visit is already booked/);
});

test('confirming offline says that it needs a connection', async () => {
  const { services } = await renderCard(createServer([buildVisit()]));
  act(() => services.connectivity.setOnline(false));

  await pressButton('Confirm visit');

  expect(screen.getByRole('alert')).toHaveTextContent(/needs a connection/);
});

test('a confirmed visit opens directions to its address', async () => {
  const { services } = await renderCard(createServer([buildVisit(CONFIRMED_VISIT_FIELDS)]));

  await pressControl(/Directions/, 'link');

  expect(services.links.openDirections).toHaveBeenCalledWith('Via del Pigneto 12, Rome');
});

test('a confirmed visit prefills the calendar dialog', async () => {
  const { services } = await renderCard(createServer([buildVisit(CONFIRMED_VISIT_FIELDS)]));

  await pressButton('Add to calendar');

  expect(services.calendar.openEventDialog).toHaveBeenCalledWith({
    title: 'Home visit (Soglia)',
    startsAt: '2099-01-10T09:30:00Z',
    endsAt: '2099-01-10T10:00:00Z',
    timeZone: 'Europe/Rome',
    location: 'Via del Pigneto 12, Rome',
  });
});

test('a denied calendar permission offers the settings', async () => {
  const { services } = await renderCard(createServer([buildVisit(CONFIRMED_VISIT_FIELDS)]));
  services.calendar.openEventDialog.mockResolvedValue('denied');

  await pressButton('Add to calendar');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('cancelling waits for a confirmation', async () => {
  const route = `POST ${VISITS_PATH}/visit-1/cancel`;
  const server = createServer([buildVisit(CONFIRMED_VISIT_FIELDS)]);
  await renderCard(server.on(route, buildVisit({ status: 'cancelled' })));

  await pressButton('Cancel visit');
  expect(server.getRequests(route)).toHaveLength(0);
  await pressButton('Yes, cancel it');

  expect(server.getRequests(route)).toHaveLength(1);
});
