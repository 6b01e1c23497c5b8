import memoize from 'lodash/memoize';

import { i18n, type Language, useLanguage } from '@/i18n';

import { createDateFormatter, type DateFormatter } from './dateFormatter';
import { createNumberFormatter, type NumberFormatter } from './numberFormatter';

export type Formatter = NumberFormatter & DateFormatter;

export function createFormatter(language: Language): Formatter {
  return { ...createNumberFormatter(language), ...createDateFormatter(language) };
}

const getFormatter = memoize(createFormatter);

/** Returns the formatter of the current language, for code outside a component. */
export function getCurrentFormatter(): Formatter {
  return getFormatter(i18n.language as Language);
}

/** Returns the formatter of the current language. Its identity changes only with the language. */
export function useFormatter(): Formatter {
  return getFormatter(useLanguage());
}
