import { containsHouseNumber } from './houseNumber';

test.each([
  'In Via del Pigneto 83, luminoso',
  'via del PIGNETO, n. 83/A',
  'Via del Pigneto n°83',
  'Si trova al civico 83.',
  'Ring at number 83',
])('the house number is found in "%s"', (text) => {
  expect(containsHouseNumber(text, 'Via del Pigneto 83/A')).toBe(true);
});

test.each(['Trilocale al Pigneto, 83 m²', 'Via del Pigneto 830', 'Bus 83 stops nearby'])(
  'no house number is found in "%s"',
  (text) => {
    expect(containsHouseNumber(text, 'Via del Pigneto 83')).toBe(false);
  },
);
