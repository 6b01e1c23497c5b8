import { useHomes } from '@/features/homes';

/** `useHomes` without the sold homes, which no tool offers for prefill. */
export function useOwnedHomes(): ReturnType<typeof useHomes> {
  const query = useHomes();
  return { ...query, records: query.records?.filter((home) => !home.soldOn) };
}
