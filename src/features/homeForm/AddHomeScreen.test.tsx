import { act, screen, userEvent } from '@testing-library/react-native';

import { buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressControl, renderScreen, TEST_PHOTO } from '@test/index';

import { AddHomeScreen } from './AddHomeScreen';

const LOCATION = { address: 'Via del Pigneto 83', lat: 41.88898, lng: 12.52602 };
const SUGGESTION = {
  ...LOCATION,
  city: 'Rome',
  zoneId: 'H501-C30',
  zoneName: 'Pigneto',
  medianEurM2: 3700,
  precision: 'exact',
};

function renderForm(options = {}) {
  const server = createFakeServer()
    .on('GET /addresses', { items: [SUGGESTION], isQueryIncomplete: false, unknownLocality: null })
    .on('POST /homes', ({ body }) => buildHome(body))
    .on('PUT /homes/:id/cover', ({ params }) => buildHome(params));
  return renderScreen(<AddHomeScreen />, { server, ...options });
}

async function typeAddress() {
  await userEvent.paste(screen.getByLabelText('Address'), 'pigneto 83');
  await advanceTime(1000);
  await advanceTime(100);
}

async function fillRequiredFields(area = '80') {
  await typeAddress();
  await pressControl(/Via del Pigneto 83/);
  await userEvent.paste(screen.getByLabelText('Gross area'), area);
}

test('address and area alone save the home and open its value', async () => {
  const { server } = await renderForm();

  await fillRequiredFields('80,5');
  await pressControl('See the estimate');

  const [{ body }] = server.getRequests('POST /homes');
  const knownFields = Object.fromEntries(
    Object.entries(body).filter(([, value]) => value !== null),
  );
  expect(knownFields).toEqual({ id: body.id, ...LOCATION, areaM2: 80.5 });
  expect(screen).toHavePathnameWithParams(`/homes/${body.id}?section=value`);
});

test('the optional details are saved with the home', async () => {
  const { server } = await renderForm();
  await fillRequiredFields();

  await pressControl(/Add details/);
  await pressControl('Renovated', 'radio');
  await pressControl('Terrace', 'checkbox');
  await pressControl('Increase Floor');
  await pressControl('No', 'radio');
  await pressControl('Class A2', 'radio');
  await userEvent.paste(screen.getByLabelText('Year built'), '1932');
  await pressControl('See the estimate');

  expect(server.getRequests('POST /homes')[0].body).toMatchObject({
    condition: 'renovated',
    terrace: true,
    floor: 0,
    lift: false,
    energyClass: 'A2',
    year: 1932,
  });
});

test('a picked cover photo is uploaded with the home', async () => {
  const { server } = await renderForm();
  await fillRequiredFields();

  await pressControl('Add a photo');
  await pressControl('Choose from gallery');
  await advanceTime(1000);
  await pressControl('See the estimate');

  expect(server.getRequests('PUT /homes/:id/cover')[0].body.file).toEqual(TEST_PHOTO);
});

test('an address that was typed but not chosen is an error', async () => {
  await renderForm();

  await typeAddress();
  await pressControl('See the estimate');

  expect(screen.getByText('Type the address, then choose it from the list')).toBeOnTheScreen();
});

test.each([
  ['14', 'Enter 15 or more'],
  ['2001', 'Enter 2,000 or less'],
])('an area of %s m² is not saved', async (area, expectedError) => {
  const { server } = await renderForm();

  await fillRequiredFields(area);
  await pressControl('See the estimate');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(server.getRequests('POST /homes')).toEqual([]);
});

test('a home saved offline is sent on reconnection', async () => {
  const { server, services } = await renderForm({ isOnline: false });
  await typeAddress();
  await pressControl(/as typed/);
  await userEvent.paste(screen.getByLabelText('Gross area'), '80');
  await pressControl('Save home');

  await act(async () => services.connectivity.setOnline(true));
  await advanceTime();

  expect(server.getRequests('POST /homes')[0].body).toMatchObject({
    address: 'pigneto 83',
    lat: null,
    lng: null,
  });
});
