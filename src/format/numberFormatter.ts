import memoize from 'lodash/memoize';
import round from 'lodash/round';

import type { Language } from '@/i18n';

import { allowMissing, type Optional } from './missingValue';
import { MAX_FRACTION_DIGITS, type NumberKind } from './parseNumber';

interface EuroOptions {
  cents?: boolean;
  compact?: boolean;
  signed?: boolean;
}

interface PercentOptions {
  fractionDigits?: number;
  signed?: boolean;
}

export interface NumberFormatter {
  /** `€296,000`; with options `€948.42`, `€296K` or `+€27,000`. */
  formatEuros: (euros: Optional<number>, options?: EuroOptions) => string;
  /** `€3,700/m²` */
  formatEurosPerSquareMetre: (euros: Optional<number>) => string;
  /** `80 m²` */
  formatArea: (squareMetres: Optional<number>) => string;
  /** `340 kB` or `2.1 MB`, in multiples of 1024. */
  formatFileSize: (byteCount: Optional<number>) => string;
  /** A `ratio` of 0.04 is `4.0%`. */
  formatPercent: (ratio: Optional<number>, options?: PercentOptions) => string;
  /** `1,234.5`, with up to two decimals. */
  formatNumber: (value: Optional<number>) => string;
  /** The text of a numeric field: empty for null. An amount has two decimals or none. */
  formatInput: (value: Optional<number>, kind: NumberKind) => string;
}

const NOTATIONS = {
  en: { locale: 'en-US', euroPrefix: '€', euroSuffix: '', thousand: 'k', million: 'M' },
  // German has Italian's separators and, unlike it-IT, groups four-digit numbers (3.700).
  it: {
    locale: 'de-DE',
    euroPrefix: '',
    euroSuffix: '\u00a0€',
    thousand: '\u00a0mila',
    million: '\u00a0mln',
  },
};

/** Returns the sign of `value`, or none if it was rounded to the zero in `digits`. */
function getSign(value: number, digits: string, signed = false): string {
  if (!/[1-9]/.test(digits)) return '';
  if (value < 0) return '−';
  return signed ? '+' : '';
}

export function createNumberFormatter(language: Language): NumberFormatter {
  const { locale, euroPrefix, euroSuffix, thousand, million } = NOTATIONS[language];

  const getNumberFormat = memoize(
    (minimumFractionDigits: number, maximumFractionDigits: number, useGrouping: boolean) =>
      new Intl.NumberFormat(locale, { minimumFractionDigits, maximumFractionDigits, useGrouping }),
    (...options) => options.join(),
  );

  function formatDigits(
    value: number,
    minDigits: number,
    maxDigits: number,
    grouped = true,
  ): string {
    // Rounds first, since the platforms' own formatters break ties differently.
    return getNumberFormat(minDigits, maxDigits, grouped).format(round(Math.abs(value), maxDigits));
  }

  function formatCompactDigits(value: number): string {
    const magnitude = Math.round(Math.abs(value));
    if (magnitude >= 999_500) return formatDigits(magnitude / 1e6, 0, 2) + million;
    if (magnitude < 1000) return formatDigits(magnitude, 0, 0);
    return formatDigits(magnitude / 1000, 0, magnitude < 10_000 ? 1 : 0) + thousand;
  }

  function formatEuros(euros: number, { cents, compact, signed }: EuroOptions = {}): string {
    const fractionDigits = cents ? 2 : 0;
    const digits = compact
      ? formatCompactDigits(euros)
      : formatDigits(euros, fractionDigits, fractionDigits);
    return getSign(euros, digits, signed) + euroPrefix + digits + euroSuffix;
  }

  function formatPercent(
    ratio: number,
    { fractionDigits = 1, signed }: PercentOptions = {},
  ): string {
    const digits = formatDigits(ratio * 100, fractionDigits, fractionDigits);
    return `${getSign(ratio, digits, signed)}${digits}%`;
  }

  function formatFileSize(byteCount: number): string {
    const kibibytes = Math.ceil(byteCount / 1024);
    if (kibibytes < 1000) return `${formatNumber(kibibytes)}\u00a0kB`;
    return `${formatNumber(Number((kibibytes / 1024).toFixed(1)))}\u00a0MB`;
  }

  function formatNumber(value: number): string {
    const digits = formatDigits(value, 0, 2);
    return getSign(value, digits) + digits;
  }

  function formatInput(value: Optional<number>, kind: NumberKind): string {
    if (value === null || value === undefined) return '';
    const maxDigits = MAX_FRACTION_DIGITS[kind];
    const minDigits = kind === 'amount' && !Number.isInteger(value) ? maxDigits : 0;
    const isGrouped = kind === 'amount' || kind === 'measure';
    const digits = formatDigits(value, minDigits, maxDigits, isGrouped);
    return getSign(value, digits) + digits;
  }

  return {
    formatEuros: allowMissing(formatEuros),
    formatEurosPerSquareMetre: allowMissing((euros: number) => `${formatEuros(euros)}/m²`),
    formatArea: allowMissing((squareMetres: number) => `${formatNumber(squareMetres)}\u00a0m²`),
    formatFileSize: allowMissing(formatFileSize),
    formatPercent: allowMissing(formatPercent),
    formatNumber: allowMissing(formatNumber),
    formatInput,
  };
}
