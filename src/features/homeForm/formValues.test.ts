import { createFormatter } from '@/format';
import { buildHome } from '@test/homeFixtures';

import { buildFormValues, getChangedFields } from './formValues';
import { homeFormSchema } from './schema';

test.each(['en', 'it'])('an untouched form in %s has no changes', (language) => {
  const home = buildHome({
    areaM2: 1250.5,
    year: 1932,
    floor: -1,
    energyPerformanceIndex: 175.125,
  });

  const { fields } = homeFormSchema.parse(buildFormValues(home, createFormatter(language)));

  expect(getChangedFields(home, fields)).toEqual({});
});

test('the address and its coordinates change together', () => {
  const home = buildHome();
  const address = 'Via del Pigneto 84';

  expect(getChangedFields(home, { ...home, address })).toEqual({
    address,
    lat: home.lat,
    lng: home.lng,
  });
});
