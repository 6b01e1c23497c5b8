import { unparse } from 'papaparse';

import { formatPeriod } from '@/features/bills';
import { getYear, type Formatter } from '@/format';
import { i18n } from '@/i18n';

import { getCategoryName, isIncomeCategory } from './categories';
import type { LineSource, StatementLine } from './lines';
import { describeSource } from './lineText';

const BYTE_ORDER_MARK = '\ufeff';
const COLUMNS = ['year', 'month', 'type', 'category', 'description', 'detail', 'amount'] as const;
const NUMERIC_COLUMNS: readonly string[] = ['year', 'month', 'amount'];

/** The positions where a formula could start, also in a spreadsheet that splits cells on commas. */
const FORMULA_START = /(^(?=\s*[=+\-@＝＋－＠])|[,\t\r\n](?="*[=+\-@＝＋－＠]))/g;
const NUMBER_OR_DATE = /^[€(]?\s*\d[\d\s.,:/%€)eE+-]*$/;

/**
 * Inserts an apostrophe where a spreadsheet would evaluate `text`. Papa Parse's `escapeFormulae`
 * applies to every column, so it would turn an amount such as `-90,00` into text.
 */
function escapeUserText(text: string): string {
  return NUMBER_OR_DATE.test(text) ? `'${text}` : text.replace(FORMULA_START, "$1'");
}

function getDescription(source: LineSource, formatter: Formatter): string {
  if (source.kind === 'entry') return source.entry.label ?? '';
  return source.kind === 'bill' ? formatPeriod(source.bill, formatter) : '';
}

function buildRow(
  { month, category, cents, source }: StatementLine,
  formatter: Formatter,
): unknown[] {
  const isIncome = isIncomeCategory(category);
  const description = getDescription(source, formatter);
  const detail = describeSource(source, formatter);
  return [
    getYear(month),
    Number(month.slice(5)),
    i18n.t(isIncome ? 'statement:export.income' : 'statement:export.cost'),
    getCategoryName(category),
    escapeUserText(description),
    detail === description ? '' : escapeUserText(detail),
    ((isIncome ? cents : -cents) / 100).toFixed(2).replace('.', ','),
  ];
}

/** Writes one row per line in the CSV dialect of Italian spreadsheets. Costs are negative. */
export function buildCsv(lines: StatementLine[], formatter: Formatter): string {
  const table = {
    fields: COLUMNS.map((column) => i18n.t(`statement:export.columns.${column}`)),
    data: lines.map((line) => buildRow(line, formatter)),
  };
  const quotes = COLUMNS.map((column) => !NUMERIC_COLUMNS.includes(column));
  return `${BYTE_ORDER_MARK}${unparse(table, { delimiter: ';', newline: '\r\n', quotes })}\r\n`;
}
