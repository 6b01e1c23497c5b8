import { getPinOutcome } from './pinOutcome';

const POSITION = { lat: 41.889, lng: 12.527 };
const zone = { name: 'Pigneto', medianEurM2: 3700 };
const item = { address: 'Via del Pigneto 83', lat: 41.88898, lng: 12.52602 };

test('a pin near an entrance takes its address and position', () => {
  expect(getPinOutcome(POSITION, { item, zone })).toEqual({
    status: 'nearEntrance',
    address: item,
  });
});

test('unmatched text is the alternative to a nearby entrance', () => {
  expect(getPinOutcome(POSITION, { item, zone }, 'Via Nuova 1')).toMatchObject({
    alternative: { ...POSITION, address: 'Via Nuova 1' },
  });
});

test.each([
  ['Via Nuova 1', 'Via Nuova 1'],
  [undefined, 'Pigneto'],
])('with no entrance nearby, the text %s gives the address %s', (text, expectedAddress) => {
  expect(getPinOutcome(POSITION, { item: null, zone }, text)).toMatchObject({
    address: { ...POSITION, address: expectedAddress, medianEurM2: 3700 },
  });
});

test('a pin outside every zone has no address', () => {
  expect(getPinOutcome(POSITION, { item: null, zone: null }, 'Via Nuova 1')).toEqual({
    status: 'outside',
  });
});
