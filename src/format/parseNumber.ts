/** `amount`: money. `measure`: an area or a quantity. `rate`: a percentage, never grouped. */
export type NumberKind = 'amount' | 'measure' | 'rate' | 'integer';

type ParseError =
  'notANumber' | 'misplacedSeparator' | 'tooManyDecimals' | 'notAnInteger' | 'tooManyDigits';

type ParseResult = { ok: true; value: number | null } | { ok: false; error: ParseError };

export const MAX_FRACTION_DIGITS: Record<NumberKind, number> = {
  amount: 2,
  measure: 2,
  rate: 4,
  integer: 0,
};

/** With four decimals, this stays within the 15 significant digits that a double preserves. */
const MAX_INTEGER_DIGITS = 11;

const AMOUNT_UNIT = /^(?:€|euro?)|(?:€|euro?|m²|m2|mq)$/i;
const RATE_UNIT = /%$/;
const SIGN = /^(€\s*)?([-−–+])/;
const DIGITS_AND_SEPARATORS = /^[\d.,'’\s]+$/;
const GROUPED_NUMBER = /^([1-9]\d{0,2}([.,'’ ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;

function splitDigits(text: string, kind: NumberKind): { integer: string; fraction: string } | null {
  const grouped = kind === 'rate' ? null : GROUPED_NUMBER.exec(text);
  if (grouped) {
    const [, integer = '', , fraction = ''] = grouped;
    return { integer: integer.replace(/\D/g, ''), fraction };
  }
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  return ungrouped && { integer: ungrouped[1] ?? '', fraction: ungrouped[2] ?? '' };
}

/**
 * Parses typed `text` in Italian or English notation, whatever the app's language.
 * Except in a rate, a separator followed by exactly three digits groups thousands.
 * Blank text is null.
 */
export function parseNumber(text: string, kind: NumberKind): ParseResult {
  const trimmedText = text.trim().replace(/\s+/g, ' ');
  if (trimmedText === '') return { ok: true, value: null };

  const sign = SIGN.exec(trimmedText)?.[2] ?? '+';
  const numeral = trimmedText
    .replace(SIGN, '$1')
    .trim()
    .replace(kind === 'rate' ? RATE_UNIT : AMOUNT_UNIT, '')
    .trim();
  if (!DIGITS_AND_SEPARATORS.test(numeral) || !/\d/.test(numeral)) {
    return { ok: false, error: 'notANumber' };
  }

  const digits = splitDigits(numeral, kind);
  if (!digits) return { ok: false, error: 'misplacedSeparator' };
  if (digits.integer.length > MAX_INTEGER_DIGITS) return { ok: false, error: 'tooManyDigits' };
  if (kind === 'integer') {
    if (!/^0{0,2}$/.test(digits.fraction)) return { ok: false, error: 'notAnInteger' };
  } else if (digits.fraction.length > MAX_FRACTION_DIGITS[kind]) {
    return { ok: false, error: 'tooManyDecimals' };
  }

  const magnitude = Number(`0${digits.integer}.${digits.fraction}`);
  return { ok: true, value: sign === '+' || magnitude === 0 ? magnitude : -magnitude };
}
