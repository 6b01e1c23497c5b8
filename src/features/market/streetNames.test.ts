import { getStreetNames } from './streetNames';

test('addresses of one street yield its name once', () => {
  const addresses = [
    { address: 'Via del Pigneto 83', precision: 'exact' },
    { address: 'Via del Pigneto 83/A', precision: 'nearest_number' },
  ];

  expect(getStreetNames(addresses)).toEqual(['Via del Pigneto']);
});

test('a number that ends the name of a street is kept', () => {
  const addresses = [{ address: 'Largo 16 Ottobre 1943', precision: 'street' }];

  expect(getStreetNames(addresses)).toEqual(['Largo 16 Ottobre 1943']);
});
