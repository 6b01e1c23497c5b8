import round from 'lodash/round';
import sumBy from 'lodash/sumBy';

import { buildSchedule } from '@/features/mortgage';

import { computeOfferCost, computeRateRise, simulateSchedule } from './loanOffer';

const START_DATE = '2027-01-10';
const TERMS = { principal: 200_000, annualRatePct: 6, termMonths: 240 };

function getCost(overrides = {}) {
  return computeOfferCost({ ...TERMS, upfrontCosts: 0, monthlyCosts: 0, ...overrides });
}

describe('published examples', () => {
  // As quoted in github.com/rimas-kudelis/php-apr-calculator, spec/CalculatorSpec.php.
  test("the European Commission's APRC example 1", () => {
    const { payment, taeg } = getCost({ upfrontCosts: 4000 });

    expect(payment.toFixed(2)).toBe('1432.86');
    expect((taeg * 100).toFixed(6)).toBe('6.434412');
  });

  // cercamutuo.com/migliori-mutui-tasso-fisso-25-anni-23-giugno-2020
  test('150,000 at 0.74% over 300 months', () => {
    const { payment, totalPaid } = getCost({
      principal: 150_000,
      annualRatePct: 0.74,
      termMonths: 300,
    });

    expect(payment.toFixed(2)).toBe('547.83');
    expect(Math.round(totalPaid)).toBe(164_349);
  });

  // supermoney.it/mutui/news/ristrutturazione-della-casa-ecco-le-migliori-offerte-di-mutuo-online-0053952
  test('100,000 at 5.56% over 240 months', () => {
    expect(getCost({ principal: 100_000, annualRatePct: 5.56 }).payment.toFixed(2)).toBe('691.28');
  });

  test("Microsoft's CUMPRINC and CUMIPMT examples", () => {
    const schedule = simulateSchedule(
      { principal: 125_000, annualRatePct: 9, termMonths: 360 },
      START_DATE,
    );
    const secondYear = schedule.slice(12, 24);

    expect(schedule[0].interest).toBeCloseTo(937.5, 7);
    expect(schedule[0].principal).toBeCloseTo(68.27827118, 7);
    expect(sumBy(secondYear, 'principal')).toBeCloseTo(934.1071234, 6);
    expect(sumBy(secondYear, 'interest')).toBeCloseTo(11_135.23213, 4);
  });
});

describe('TAEG', () => {
  test.each([0, 0.01, 6, 30])('without costs, it compounds a nominal %d%%', (annualRatePct) => {
    expect(getCost({ annualRatePct }).taeg).toBeCloseTo((1 + annualRatePct / 1200) ** 12 - 1, 5);
  });

  test.each([0, 6])('at %d%%, it discounts payments and costs to the drawdown', (annualRatePct) => {
    const { payment, taeg } = getCost({ annualRatePct, upfrontCosts: 1500, monthlyCosts: 25 });
    const months = Array.from({ length: 240 }, (_, index) => index + 1);

    const presentValue = sumBy(
      months,
      (month) => (round(payment, 2) + 25) / (1 + taeg) ** (month / 12),
    );

    expect(presentValue).toBeCloseTo(198_500, 3);
  });
});

test.each([0, 60])('a rise after %d payments equals a recorded rate change', (paidCount) => {
  const schedule = simulateSchedule(TERMS, START_DATE);
  const rateChanges = [
    { id: 'rise', date: schedule[paidCount - 1]?.date ?? START_DATE, annualRatePct: 8 },
  ];
  const expected = buildSchedule({ ...TERMS, startDate: START_DATE, rateChanges, prepayments: [] });

  const rise = computeRateRise(schedule, paidCount, 2);

  expect(rise.payment).toBeCloseTo(expected[paidCount].amount, 5);
  expect(rise.extraInterest).toBeCloseTo(
    sumBy(expected, 'interest') - sumBy(schedule, 'interest'),
    3,
  );
});
