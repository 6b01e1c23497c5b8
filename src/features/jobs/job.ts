import type { Href } from 'expo-router';

import type { AiJobResponse } from '@/api';

export type Job = AiJobResponse;

const ROUTE_SEGMENTS: Record<Job['kind'], string> = {
  appraisal: 'appraisal',
  bill: 'bills',
  renovation: 'renovation',
  listing: 'listing',
};

/** The route that shows a job's progress and then its result. */
export function getJobHref({ id, kind, homeId }: Pick<Job, 'id' | 'kind' | 'homeId'>): Href {
  return `/homes/${homeId}/${ROUTE_SEGMENTS[kind]}/jobs/${id}`;
}

export function isJobFinished({ status }: Job): boolean {
  return status === 'succeeded' || status === 'failed';
}

/** Users see a queued job as running. */
export function getDisplayStatus({ status }: Job): Exclude<Job['status'], 'queued'> {
  return status === 'queued' ? 'running' : status;
}
