import fc from 'fast-check';
import moment from 'moment';

import { addMonths } from './calendar';

test('addMonths agrees with moment for any date or month', () => {
  const dates = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2200-12-31'),
    noInvalidDate: true,
  });
  const monthCounts = fc.integer({ min: -600, max: 600 });

  fc.assert(
    fc.property(dates, fc.constantFrom(7, 10), monthCounts, (date, length, monthCount) => {
      const text = date.toISOString().slice(0, length);
      const expected = moment.utc(text).add(monthCount, 'months').format('YYYY-MM-DD');
      expect(addMonths(text, monthCount)).toBe(expected);
    }),
    { seed: 753, numRuns: 1000 },
  );
});
