import type { Formatter } from '@/format';

/** Keeps the decimals of the contract: `3%`, `3.125%`. */
export function formatRate(annualRatePct: number, { formatInput }: Formatter): string {
  return `${formatInput(annualRatePct, 'rate')}%`;
}
