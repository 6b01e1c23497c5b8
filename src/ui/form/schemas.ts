// Messages are translated during validation, so a schema can be a module constant.
import { z } from 'zod';

import { getCurrentFormatter, MAX_FRACTION_DIGITS, type NumberKind, parseNumber } from '@/format';
import { i18n } from '@/i18n';

interface NumberRules {
  kind: NumberKind;
  /** Inclusive; 0 by default. */
  min?: number;
  /** Inclusive. */
  max: number;
}

interface TextRules {
  maxLength: number;
}

function translateRequiredError(): string {
  return i18n.t('forms:errors.required');
}

function createNumberParser(kind: NumberKind): z.ZodType<number | null, string> {
  return z.string().transform((text, context) => {
    const result = parseNumber(text, kind);
    if (result.ok) return result.value;
    context.addIssue(i18n.t(`forms:errors.${result.error}`, { limit: MAX_FRACTION_DIGITS[kind] }));
    return z.NEVER;
  });
}

function createRangeSchema({ kind, min = 0, max }: NumberRules): z.ZodNumber {
  function translateRangeError(error: 'tooSmall' | 'tooLarge', limit: number): string {
    const { formatInput } = getCurrentFormatter();
    return i18n.t(`forms:errors.${error}`, { limit: formatInput(limit, kind) });
  }

  return z
    .number({ error: translateRequiredError })
    .min(min, { error: () => translateRangeError('tooSmall', min) })
    .max(max, { error: () => translateRangeError('tooLarge', max) });
}

function createTextSchema({ maxLength }: TextRules): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength, { error: () => i18n.t('forms:errors.tooLong', { limit: maxLength }) });
}

/** Parses the text of a `NumberField`; blank text is an error. */
export function requiredNumber(rules: NumberRules): z.ZodType<number, string> {
  return createNumberParser(rules.kind).pipe(createRangeSchema(rules));
}

/** Parses the text of a `NumberField`; blank text is null. */
export function optionalNumber(rules: NumberRules): z.ZodType<number | null, string> {
  return createNumberParser(rules.kind).pipe(createRangeSchema(rules).nullable());
}

/** Trims text; blank text is an error. */
export function requiredText(rules: TextRules): z.ZodString {
  return createTextSchema(rules).min(1, { error: translateRequiredError });
}

/** Trims text; blank text is null. */
export function optionalText(rules: TextRules): z.ZodType<string | null, string> {
  return createTextSchema(rules).transform((text) => text || null);
}

/** Validates the value of a `DateField`; null is an error. */
export function requiredDate(): z.ZodType<string, string | null> {
  return z
    .string()
    .nullable()
    .pipe(z.iso.date({ error: () => i18n.t('forms:errors.dateRequired') }));
}

export function optionalDate(): z.ZodType<string | null, string | null> {
  return requiredDate().nullable();
}
