import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { api, type ApiState } from '@/api';

import type { Job } from './job';

/** The jobs that a `JobPage` last showed as unfinished. */
export const awaitedJobIds = new Set<string>();

/** A poll's response and a socket event can arrive in either order. */
function getLatestJob(cachedJob: Job | undefined, receivedJob: Job): Job {
  return cachedJob && cachedJob.revision > receivedJob.revision ? cachedJob : receivedJob;
}

api.enhanceEndpoints({ endpoints: { getAiJob: { merge: getLatestJob } } });

export function cacheJob(job: Job): ThunkAction<void, { api: ApiState }, unknown, UnknownAction> {
  return (dispatch, getState) => {
    const arg = { jobId: job.id };
    const value = getLatestJob(api.endpoints.getAiJob.select(arg)(getState()).data, job);
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getAiJob', arg, value }]));
  };
}
