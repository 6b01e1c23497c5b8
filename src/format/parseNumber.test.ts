import * as fc from 'fast-check';

import { createFormatter } from './formatter';
import { parseNumber } from './parseNumber';

test.each([
  ['amount', '87,45', 87.45],
  ['amount', '87.45', 87.45],
  ['amount', '250.000', 250000],
  ['amount', '250,000', 250000],
  ['amount', '€ 250 000', 250000],
  ['amount', '250\u202f000 euro', 250000],
  ['amount', '250’000', 250000],
  ['amount', '1.234,56', 1234.56],
  ['amount', '1,234.56', 1234.56],
  ['amount', '1.250.000', 1250000],
  ['amount', '80 mq', 80],
  ['amount', '80m2', 80],
  ['amount', '80,', 80],
  ['amount', ',5', 0.5],
  ['amount', '-€90', -90],
  ['amount', '€ -90', -90],
  ['amount', '-0', 0],
  ['amount', '', null],
  ['amount', '  ', null],
  ['rate', '3,125', 3.125],
  ['rate', '3.125 %', 3.125],
  ['integer', '1965', 1965],
  ['integer', '1.200', 1200],
  ['integer', '3,0', 3],
  ['integer', '−1', -1],
])('the %s "%s" is %s', (kind, text, expected) => {
  expect(parseNumber(text, kind)).toEqual({ ok: true, value: expected });
});

test.each([
  ['amount', '1.23.4', 'misplacedSeparator'],
  ['amount', '1.234.56', 'misplacedSeparator'],
  ['amount', '25 00', 'misplacedSeparator'],
  ['amount', '1e5', 'notANumber'],
  ['amount', '0x10', 'notANumber'],
  ['amount', '80-90', 'notANumber'],
  ['amount', '5%', 'notANumber'],
  ['amount', '€', 'notANumber'],
  ['amount', '-', 'notANumber'],
  ['amount', ',', 'notANumber'],
  ['amount', '0,125', 'tooManyDecimals'],
  ['amount', '1250.000', 'tooManyDecimals'],
  ['amount', '123456789012345678', 'tooManyDigits'],
  ['rate', '1.234,5', 'misplacedSeparator'],
  ['integer', '2,5', 'notAnInteger'],
])('the %s "%s" fails with %s', (kind, text, expected) => {
  expect(parseNumber(text, kind)).toEqual({ ok: false, error: expected });
});

describe.each(['en', 'it'])('round trip in %s', (language) => {
  const { formatEuros, formatInput } = createFormatter(language);

  test.each([
    ['amount', 100],
    ['rate', 10_000],
    ['integer', 1],
  ])('the field text of any %s parses to its value', (kind, divisor) => {
    const property = fc.property(fc.integer(), (units) => {
      const value = units / divisor;
      expect(parseNumber(formatInput(value, kind), kind)).toEqual({ ok: true, value });
    });
    fc.assert(property, { seed: 1 });
  });

  test('any displayed euro amount parses to its value', () => {
    const property = fc.property(fc.integer(), (cents) => {
      const text = formatEuros(cents / 100, { cents: true, signed: true });
      expect(parseNumber(text, 'amount')).toEqual({ ok: true, value: cents / 100 });
    });
    fc.assert(property, { seed: 1 });
  });
});

test.each(['amount', 'measure', 'rate', 'integer'] as const)(
  'any %s text gives an error, or a value that survives reformatting',
  (kind) => {
    const { formatInput } = createFormatter('it');
    const token = fc.oneof(
      fc.constantFrom('.', ',', ' ', "'", '€', 'euro', 'm²', '%', '-', '−', '+', 'e', '000', '٣'),
      fc.nat().map(String),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const property = fc.property(fc.array(token, { maxLength: 6 }), (tokens) => {
      const result = parseNumber(tokens.join(''), kind);
      if (!result.ok || result.value === null) return;
      expect(Number.isFinite(result.value)).toBe(true);
      expect(parseNumber(formatInput(result.value, kind), kind)).toEqual(result);
    });
    fc.assert(property, { seed: 1, numRuns: Number(process.env.FUZZ_EXAMPLE_COUNT ?? 200) });
  },
);
