import * as fastCheck from 'fast-check';
import countBy from 'lodash/countBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { spreadBill } from './spreading';

test.each([
  [180, '2026-01-15', '2026-03-14', { '2026-01': 5187, '2026-02': 8542, '2026-03': 4271 }],
  [100, '2025-12-01', '2026-02-28', { '2025-12': 3445, '2026-01': 3444, '2026-02': 3111 }],
  [90, '2026-03-01', '2026-03-31', { '2026-03': 9000 }],
  [19.99, '2026-10-25', '2026-10-25', { '2026-10': 1999 }],
  [60, '2028-02-01', '2028-03-31', { '2028-02': 2900, '2028-03': 3100 }],
  [0, '2026-01-31', '2026-02-01', { '2026-01': 0, '2026-02': 0 }],
])('€%d from %s to %s is spread as %j', (amount, periodStart, periodEnd, expectedCents) => {
  const shares = spreadBill({ amount, periodStart, periodEnd });

  expect(shares.map(({ month, cents }) => [month, cents])).toEqual(Object.entries(expectedCents));
});

test('shares add up to the amount, each within a cent of its exact proportion', () => {
  const property = fastCheck.property(
    fastCheck.nat(1_000_000_000),
    fastCheck.nat(20_000),
    fastCheck.integer({ min: 1, max: 1827 }),
    (totalCents, firstDay, dayCount) => {
      const dates = range(firstDay, firstDay + dayCount).map((day) =>
        new Date(Date.UTC(2000, 0, 1 + day)).toISOString().slice(0, 10),
      );
      const dayCounts = countBy(dates, (date) => date.slice(0, 7));

      const shares = spreadBill({
        amount: totalCents / 100,
        periodStart: dates[0],
        periodEnd: dates.at(-1),
      });

      const errors = shares.map(({ month, cents }) =>
        Math.abs(cents - (totalCents * dayCounts[month]) / dayCount),
      );
      expect(sumBy(shares, 'cents')).toBe(totalCents);
      expect(Math.max(...errors)).toBeLessThan(1);
    },
  );

  fastCheck.assert(property, { seed: 2026, numRuns: 200 });
});
