import { createFormatter } from './formatter';

const english = createFormatter('en');
const italian = createFormatter('it');

afterEach(() => jest.useRealTimers());

test.each([
  ['formatEuros', [296000], '€296,000', '296.000 €'],
  ['formatEuros', [0], '€0', '0 €'],
  ['formatEuros', [-0.4], '€0', '0 €'],
  ['formatEuros', [-1200.5], '−€1,201', '−1.201 €'],
  ['formatEuros', [1.005, { cents: true }], '€1.01', '1,01 €'],
  ['formatEuros', [27000, { signed: true }], '+€27,000', '+27.000 €'],
  ['formatEuros', [0, { signed: true }], '€0', '0 €'],
  ['formatEuros', [950, { compact: true }], '€950', '950 €'],
  ['formatEuros', [3700, { compact: true }], '€3.7k', '3,7 mila €'],
  ['formatEuros', [296400, { compact: true }], '€296k', '296 mila €'],
  ['formatEuros', [999600, { compact: true }], '€1M', '1 mln €'],
  ['formatEuros', [1250000, { compact: true }], '€1.25M', '1,25 mln €'],
  ['formatEurosPerSquareMetre', [3700], '€3,700/m²', '3.700 €/m²'],
  ['formatArea', [80.5], '80.5 m²', '80,5 m²'],
  ['formatPercent', [0.04, { signed: true }], '+4.0%', '+4,0%'],
  ['formatPercent', [-0.03], '−3.0%', '−3,0%'],
  ['formatPercent', [-0.0004, { signed: true }], '0.0%', '0,0%'],
  ['formatPercent', [0.44, { fractionDigits: 0 }], '44%', '44%'],
  ['formatNumber', [-0], '0', '0'],
  ['formatInput', [1965, 'integer'], '1965', '1965'],
  ['formatInput', [250000, 'amount'], '250,000', '250.000'],
  ['formatInput', [148.1, 'amount'], '148.10', '148,10'],
  ['formatInput', [1080.5, 'measure'], '1,080.5', '1.080,5'],
  ['formatInput', [null, 'amount'], '', ''],
  ['formatDate', ['2026-03-01'], '1 Mar 2026', '1 mar 2026'],
  ['formatDayAndMonth', ['2026-01-31'], '31 Jan', '31 gen'],
  ['formatShortMonth', ['2026-01-01'], 'Jan 2026', 'gen 2026'],
  ['formatMonth', ['2026-03'], 'March 2026', 'marzo 2026'],
  [
    'formatInstant',
    [new Date(2026, 2, 1, 14, 5).getTime()],
    '1 Mar 2026, 14:05',
    '1 mar 2026, 14:05',
  ],
  ['formatSemester', ['2026-1'], '1st half of 2026', '1º semestre 2026'],
  ['formatSemester', ['2025-2'], '2nd half of 2025', '2º semestre 2025'],
])('%s(%j) is "%s" and "%s"', (method, parameters, expectedEnglish, expectedItalian) => {
  const texts = [english, italian].map((formatter) =>
    formatter[method](...parameters).replaceAll('\u00a0', ' '),
  );

  expect(texts).toEqual([expectedEnglish, expectedItalian]);
});

test.each(Object.keys(english).filter((method) => method !== 'formatInput'))(
  '%s renders a missing value as a dash',
  (method) => {
    expect([null, undefined, NaN].map((value) => english[method](value))).toEqual(['—', '—', '—']);
  },
);

test('relative time is measured from now', () => {
  jest.useFakeTimers({ now: Date.parse('2026-03-01T12:00:00Z') });

  expect(italian.formatRelativeTime('2026-03-01T09:00:00Z')).toBe('3 ore fa');
});
