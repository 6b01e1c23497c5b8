import { api, isTransientError, toApiError, type ApiError } from '@/api';
import { useIsOnline } from '@/offline';

import { isJobFinished, type Job } from './job';

const POLLING_INTERVAL_MS = 2_000;

interface JobQuery {
  /** Undefined while loading, and once the server no longer has the job. */
  job: Job | undefined;
  error: ApiError | undefined;
  isFetching: boolean;
  refetch(): void;
}

/** `JobUpdates` delivers progress from the socket; polling covers a socket that is down. */
export function useJob(jobId: string): JobQuery {
  const isOnline = useIsOnline();
  const query = api.endpoints.getAiJob.useQueryState({ jobId });
  const { data: listedJobs } = api.endpoints.listAiJobs.useQueryState({});

  const error = query.error && toApiError(query.error);
  const isRefused = error !== undefined && !isTransientError(error);
  const job = query.currentData ?? listedJobs?.items.find(({ id }) => id === jobId);
  const shouldPoll = isOnline && !isRefused && job !== undefined && !isJobFinished(job);
  const { refetch } = api.endpoints.getAiJob.useQuerySubscription(
    { jobId },
    { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0 },
  );

  return { job: isRefused ? undefined : job, error, isFetching: query.isFetching, refetch };
}
