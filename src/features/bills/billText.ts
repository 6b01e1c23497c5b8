import { convertToEuros, getYear, type Formatter } from '@/format';

import type { Period } from './spreading';

export function formatCents(cents: number | null, { formatEuros }: Formatter): string {
  return formatEuros(convertToEuros(cents), { cents: true });
}

export function formatQuantity(
  quantity: number,
  unit: string | null,
  formatter: Formatter,
): string {
  const digits = formatter.formatNumber(quantity);
  return unit === null ? digits : `${digits}\u00a0${unit}`;
}

/** `15 Jan – 14 Mar 2026`; the start has a year only if it differs from the end's. */
export function formatPeriod(
  { periodStart, periodEnd }: Period,
  { formatDate, formatDayAndMonth }: Formatter,
): string {
  if (periodStart === periodEnd) return formatDate(periodEnd);
  const isSameYear = getYear(periodStart) === getYear(periodEnd);
  return `${(isSameYear ? formatDayAndMonth : formatDate)(periodStart)} – ${formatDate(periodEnd)}`;
}
