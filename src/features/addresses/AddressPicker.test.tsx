import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Linking } from 'react-native';

import { createDeferred, createFakeServer, failNetwork, refuse, renderScreen } from '@test/index';

import { AddressPicker } from './AddressPicker';

const PIGNETO = {
  address: 'Via del Pigneto 83',
  lat: 41.88898,
  lng: 12.52602,
  precision: 'exact',
  city: 'Rome',
  localCityName: 'Roma',
  zoneId: 'H501-C30',
  zoneName: 'Pigneto',
  medianEurM2: 3700,
};
const ROME = { id: 'H501', localName: 'Roma', centerLat: 41.89, centerLng: 12.49 };
const LOCATION = { status: 'located', lat: 41.889, lng: 12.526 };

function buildResponse(fields) {
  return { items: [], isQueryIncomplete: false, unknownLocality: null, ...fields };
}

function ControlledPicker({ initialValue, onChange }) {
  const [value, setValue] = useState(initialValue);
  return (
    <AddressPicker
      value={value}
      onChange={(address) => {
        setValue(address);
        onChange(address);
      }}
    />
  );
}

async function renderPicker({
  value = null,
  searchResponse = buildResponse({ items: [PIGNETO] }),
  nearestResponse = { item: PIGNETO },
  location = LOCATION,
  isOnline = true,
} = {}) {
  const onChange = jest.fn();
  const server = createFakeServer()
    .on('GET /cities', { items: [ROME] })
    .on('GET /addresses', searchResponse)
    .on('GET /addresses/nearest', nearestResponse);
  await renderScreen(<ControlledPicker initialValue={value} onChange={onChange} />, {
    server,
    isOnline,
    services: { locationProvider: { getCurrentLocation: async () => location } },
  });
  return { server, onChange };
}

const typeQuery = (text) => userEvent.type(screen.getByLabelText('Address'), text);
const pressButton = async (name) => userEvent.press(await screen.findByRole('button', { name }));

describe('search', () => {
  test('shows each suggestion with its zone and price', async () => {
    await renderPicker();
    await typeQuery('pigneto');
    expect(await screen.findByText('Pigneto, Roma · €3,700/m²')).toBeOnTheScreen();
  });

  test('reports the pressed suggestion', async () => {
    const { onChange } = await renderPicker();
    await typeQuery('pigneto');
    await pressButton(/Via del Pigneto 83/);
    expect(onChange).toHaveBeenCalledWith(PIGNETO);
  });

  test('keeps the previous suggestions while the next ones load', async () => {
    const { server } = await renderPicker();
    await typeQuery('pig');
    await screen.findByText(PIGNETO.address);
    server.on('GET /addresses', () => createDeferred().promise);
    await typeQuery('n');
    await waitFor(() => expect(server.getRequests('GET /addresses')).toHaveLength(2));
    expect(screen.getByText(PIGNETO.address)).toBeOnTheScreen();
  });

  test('does not report a query without a street name as unmatched', async () => {
    await renderPicker({ searchResponse: buildResponse({ isQueryIncomplete: true }) });
    await typeQuery('via');
    await waitForElementToBeRemoved(() => screen.queryByLabelText('Loading'));
    expect(screen.queryByText(/as typed/)).toBeNull();
  });

  test('searches again after a failure', async () => {
    const { server } = await renderPicker({ searchResponse: failNetwork() });
    await typeQuery('pig');
    await screen.findByText(/isn’t responding/);
    server.on('GET /addresses', buildResponse({ items: [PIGNETO] }));
    await pressButton('Try again');
    expect(await screen.findByText(PIGNETO.address)).toBeOnTheScreen();
  });

  test.each([
    [/No address matches/, { searchResponse: buildResponse() }],
    [/addresses for “Torino”/, { searchResponse: buildResponse({ unknownLocality: 'Torino' }) }],
    [/needs a connection/, { isOnline: false }],
    [/isn’t responding/, { searchResponse: refuse(500, 'internal_server_error') }],
  ])('offers free text under %s', async (message, options) => {
    const { onChange } = await renderPicker(options);
    await typeQuery('Via  Po 3 ');
    await screen.findByText(message);
    await pressButton(/Use “Via Po 3” as typed/);
    expect(onChange).toHaveBeenCalledWith({ address: 'Via Po 3', lat: null, lng: null });
  });
});

describe('current location', () => {
  test('picks the nearest address', async () => {
    const { onChange } = await renderPicker();
    await pressButton('Use my location');
    await waitFor(() => expect(onChange).toHaveBeenCalledWith(PIGNETO));
  });

  test('links to the settings when permission is denied', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    await renderPicker({ location: { status: 'denied' } });
    await pressButton('Use my location');
    await pressButton('Open Settings');
    expect(openSettings).toHaveBeenCalled();
  });

  test.each([
    [/couldn’t find your position/, { location: { status: 'unavailable' } }],
    [/no address near you/, { nearestResponse: { item: null } }],
    [/couldn’t look up/, { nearestResponse: failNetwork() }],
  ])('explains a failure with %s', async (message, options) => {
    await renderPicker(options);
    await pressButton('Use my location');
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('a late position does not replace an address picked meanwhile', async () => {
    const nearest = createDeferred();
    const { onChange } = await renderPicker({ nearestResponse: () => nearest.promise });
    await pressButton('Use my location');
    await typeQuery('pig');
    await pressButton(/Via del Pigneto 83/);
    await act(async () => nearest.resolve({ item: { ...PIGNETO, address: 'Via Macerata 1' } }));
    expect(onChange.mock.calls).toEqual([[PIGNETO]]);
  });
});

describe('pin', () => {
  const moveMap = async (center, zoom = 16) =>
    fireEvent(await screen.findByLabelText('Map'), 'viewportChange', { center, zoom });

  async function openPinPicker() {
    await pressButton(/Place a pin/);
    await moveMap([12.526, 41.889]);
    await screen.findByText(PIGNETO.address);
  }

  test('picks the address nearest to the pin', async () => {
    const { onChange } = await renderPicker();
    await openPinPicker();
    await pressButton('Use this position');
    expect(onChange).toHaveBeenCalledWith(PIGNETO);
  });

  test('cannot confirm the previous address after the map has moved', async () => {
    const { server } = await renderPicker();
    await openPinPicker();
    server.on('GET /addresses/nearest', () => createDeferred().promise);
    await moveMap([12.5, 41.9]);
    expect(screen.getByRole('button', { name: 'Use this position' })).toBeDisabled();
  });

  test('cannot confirm a position on a zoomed-out map', async () => {
    await renderPicker();
    await openPinPicker();
    await moveMap([12.526, 41.889], 11);
    expect(screen.getByRole('button', { name: 'Use this position' })).toBeDisabled();
  });

  test('gives unmatched text the position of the pin', async () => {
    const { onChange } = await renderPicker({
      searchResponse: buildResponse(),
      nearestResponse: { item: PIGNETO, zone: { name: 'Pigneto', medianEurM2: 3700 } },
    });
    await typeQuery('Via Po 3');
    await screen.findByText(/No address matches/);
    await openPinPicker();
    await moveMap([12.527, 41.889]);
    await pressButton('Keep “Via Po 3”');
    expect(onChange).toHaveBeenCalledWith(
      expect.objectContaining({ address: 'Via Po 3', lat: 41.889, lng: 12.527 }),
    );
  });
});

describe('picked address', () => {
  test('Change reopens the search with the address', async () => {
    await renderPicker({ value: PIGNETO });
    await pressButton('Change');
    await screen.findByRole('button', { name: /Via del Pigneto 83/ });
    expect(screen.getByLabelText('Address')).toHaveDisplayValue(PIGNETO.address);
  });

  test.each([
    [/nearest number/, { ...PIGNETO, precision: 'nearest_number' }],
    [/Add the house number/, { ...PIGNETO, precision: 'street' }],
    [/no zone or estimate/, { address: 'Via Po 3, Torino', lat: null, lng: null }],
  ])('explains an inexact position with %s', async (message, value) => {
    await renderPicker({ value });
    expect(screen.getByText(message)).toBeOnTheScreen();
  });
});
