import { useFormatter } from '@/format';

/** The server stops counting listings at one more than this. */
const MAX_EXACT_COUNT = 1000;

/** Returns a function that writes a count of listings as `64`, or as `1,000+`. */
export function useListingCountFormatter(): (count: number) => string {
  const { formatNumber } = useFormatter();
  return (count) =>
    count > MAX_EXACT_COUNT ? `${formatNumber(MAX_EXACT_COUNT)}+` : formatNumber(count);
}
