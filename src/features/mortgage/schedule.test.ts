import fc from 'fast-check';
import sumBy from 'lodash/sumBy';

import { addMonths } from '@/format';
import { buildMortgage } from '@test/homeFixtures';

import { buildSchedule, computeLoanCost } from './schedule';

describe('published figures', () => {
  test.each([
    // https://www.cercamutuo.com/migliori-mutui-tasso-fisso-25-anni-23-giugno-2020/
    [150_000, 0.74, 300, 547.83],
    // https://supermoney.it/mutui/news/ristrutturazione-della-casa-ecco-le-migliori-offerte-di-mutuo-online-0053952
    [100_000, 5.56, 240, 691.28],
    // European Commission APRC example 1, as quoted by github.com/rimas-kudelis/php-apr-calculator
    [200_000, 6, 240, 1432.86],
  ])(
    '€%d at %d percent over %d months costs €%d a month',
    (principal, annualRatePct, termMonths, expected) => {
      const mortgage = buildMortgage({ principal, annualRatePct, termMonths });

      expect(computeLoanCost(mortgage).payment).toBeCloseTo(expected, 2);
      expect(buildSchedule(mortgage).at(-1).amount).toBeCloseTo(expected, 2);
    },
  );

  // The examples of Excel's CUMPRINC and CUMIPMT at support.microsoft.com.
  test.each([
    [1, 1, 68.27827118, 937.5],
    [13, 24, 934.1071234, 11_135.23213],
  ])(
    'months %d to %d repay €%d with €%d of interest',
    (firstMonth, lastMonth, principal, interest) => {
      const mortgage = buildMortgage({ principal: 125_000, annualRatePct: 9, termMonths: 360 });

      const entries = buildSchedule(mortgage).slice(firstMonth - 1, lastMonth);

      expect(sumBy(entries, 'principal')).toBeCloseTo(principal, 4);
      expect(sumBy(entries, 'interest')).toBeCloseTo(interest, 4);
    },
  );
});

describe('any mortgage', () => {
  const OPTIONS = { seed: 20_270_110, numRuns: 150 };
  const rate = fc.integer({ min: 0, max: 300_000 }).map((value) => value / 10_000);
  const amount = fc.integer({ min: 100, max: 100_000_000 }).map((cents) => cents / 100);
  const date = fc.integer({ min: -6, max: 360 }).map((count) => addMonths('2022-01-15', count));
  const prepayment = fc.record({
    id: fc.uuid(),
    date,
    amount,
    keeps: fc.constantFrom('term', 'payment'),
  });
  const terms = {
    principal: amount,
    annualRatePct: rate,
    termMonths: fc.integer({ min: 1, max: 600 }),
  };
  const events = {
    rateChanges: fc.array(fc.record({ id: fc.uuid(), date, annualRatePct: rate })),
    prepayments: fc.array(prepayment, { maxLength: 3 }),
  };

  test('repays exactly its principal, in date order and within its term', () => {
    const property = fc.property(
      fc.record({ ...terms, ...events }).map(buildMortgage),
      (mortgage) => {
        const schedule = buildSchedule(mortgage);
        const dates = [
          ...schedule.map((entry) => entry.date),
          addMonths(mortgage.startDate, mortgage.termMonths),
        ];

        expect(sumBy(schedule, 'principal')).toBeCloseTo(mortgage.principal, 4);
        expect(schedule.filter((entry) => !(entry.principal > 0 && entry.balance >= 0))).toEqual(
          [],
        );
        expect(dates).toEqual([...dates].sort());
      },
    );
    fc.assert(property, OPTIONS);
  });

  test('costs no more interest after a prepayment', () => {
    const property = fc.property(fc.record(terms), prepayment, (fields, event) => {
      const schedule = buildSchedule(buildMortgage({ ...fields, prepayments: [event] }));

      expect(sumBy(schedule, 'interest')).toBeLessThan(
        computeLoanCost(fields).totalInterest + 0.005,
      );
    });
    fc.assert(property, OPTIONS);
  });
});
