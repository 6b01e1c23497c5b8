import { findZones } from './findZones';

const ZONES = [
  { name: 'Casilino', description: 'VIA DEL PIGNETO' },
  { name: 'Cinecittà', description: null },
  { name: 'Pigneto', description: null },
  { name: "Sant'Angelo", description: null },
];

test.each([
  ['pign', ['Pigneto']],
  ['via pigneto', ['Casilino']],
  [' CINECITTA ', ['Cinecittà']],
  ['sant’ang', ["Sant'Angelo"]],
  ['neto', []],
  ['?', []],
])('%p finds %p', (query, expectedNames) => {
  expect(findZones(ZONES, query).map(({ name }) => name)).toEqual(expectedNames);
});
