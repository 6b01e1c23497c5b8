import { useListVisitsQuery, type QueryStatus, type VisitResponse } from '@/api';

interface Visits extends QueryStatus {
  /** Newest first; undefined while nothing is known. */
  visits: VisitResponse[] | undefined;
  /** The thread's only proposed or confirmed visit. */
  openVisit: VisitResponse | undefined;
  hasConfirmedVisit: boolean;
}

/** Only the thread's screen passes `refetchOnMount`, so that scrolling to a card costs no request. */
export function useVisits(threadId: string, { refetchOnMount = false } = {}): Visits {
  const { currentData, error, isFetching, refetch } = useListVisitsQuery(
    { threadId },
    { refetchOnMountOrArgChange: refetchOnMount },
  );
  const visits = currentData?.items;
  return {
    visits,
    openVisit: visits?.find(({ status }) => status === 'proposed' || status === 'confirmed'),
    hasConfirmedVisit:
      visits?.some(({ status }) => status === 'confirmed' || status === 'completed') ?? false,
    error,
    isFetching,
    refetch,
  };
}
