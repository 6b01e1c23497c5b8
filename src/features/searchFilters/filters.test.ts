import { parseFilters, serializeFilters } from './filters';

test('filters survive a round trip through the route parameter', () => {
  const filters = { street: "Via Sant'Agata", maxPriceEur: 350_000, amenities: ['lift'] };

  expect(parseFilters(serializeFilters(filters))).toEqual(filters);
});

test('unset filters are dropped, and the ground floor is kept', () => {
  const filters = { zoneIds: [], hasPhotos: false, minRooms: null, minFloor: 0 };

  expect(serializeFilters(filters)).toBe('{"minFloor":0}');
});

test.each([undefined, '', '{"maxPr', 'null', '{"zoneIds":7}'])(
  'the parameter %p yields no filters',
  (parameter) => {
    expect(parseFilters(parameter)).toEqual({});
  },
);
