import { createFormatter } from '@/format';
import { i18n } from '@/i18n';

import { describeFilters } from './describeFilters';

const CONTEXT = {
  t: i18n.getFixedT('en', ['market', 'homes']),
  formatter: createFormatter('en'),
  zones: [{ id: 'pigneto', name: 'Pigneto' }],
};

test.each([
  [{ cityId: 'rome', hasPhotos: false, minRooms: null }, []],
  [{ maxPriceEur: 350_000, zoneIds: ['pigneto'] }, ['Pigneto', 'Up to €350k']],
  [{ minPriceEur: 200_000, maxPriceEur: 349_500 }, ['€200k–€349,500']],
  [{ zoneIds: ['pigneto', 'unknown'] }, ['2 zones']],
  [{ minFloor: 0 }, ['No basements']],
  [{ minRooms: 3, amenities: ['lift'], isBargain: true }, ['3+ rooms', 'Lift', 'Bargains']],
])('%j is described as %j', (filters, expectedLabels) => {
  expect(describeFilters(filters, CONTEXT)).toEqual(expectedLabels);
});
