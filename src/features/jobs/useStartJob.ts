import isEqual from 'lodash/isEqual';
import { useRef } from 'react';
import { v4 as generateUuid } from 'uuid';

import { api, sendApiRequest, toApiError, type ApiError, type ApiRequest } from '@/api';
import type { PaidActionKind } from '@/features/coins';
import type { FileContent } from '@/platform';
import { useAppDispatch } from '@/store';

import type { Job } from './job';
import { cacheJob } from './jobCache';

/** What a paid action sends besides `homeId` and `expectedCost`. */
export interface JobInput {
  body?: object;
  file?: FileContent;
}

type StartResult = { job: Job; error?: undefined } | { job?: undefined; error: ApiError };
type StartJob = (input: JobInput, expectedCost: number) => Promise<StartResult>;

/** Reports whether the server may have started the job despite `error`. */
export function isOutcomeUnknown(error: ApiError | undefined): boolean {
  return error !== undefined && (error.status === null || error.status >= 500);
}

/** A request keeps its idempotency key until the server answers, so a retry cannot pay twice. */
export function useStartJob(kind: PaidActionKind, homeId: string): StartJob {
  const dispatch = useAppDispatch();
  const unansweredRef = useRef<{ request: ApiRequest; key: string } | null>(null);

  async function postJob(request: ApiRequest, key: string): Promise<StartResult> {
    try {
      const headers = { 'Idempotency-Key': key };
      const { data, error } = await dispatch(sendApiRequest({ ...request, headers }));
      return error ? { error } : { job: data as Job };
    } catch (error) {
      return { error: toApiError(error) };
    }
  }

  return async ({ body, file }, expectedCost) => {
    const request = {
      url: `/ai/${kind}`,
      method: 'POST',
      body: { ...body, homeId, expectedCost },
      file,
    };
    const unanswered = unansweredRef.current;
    const key =
      unanswered && isEqual(unanswered.request, request) ? unanswered.key : generateUuid();

    let result = await postJob(request, key);
    // The same key returns the job if it started. A file is slow to resend, so the user decides.
    if (isOutcomeUnknown(result.error) && !file) result = await postJob(request, key);
    unansweredRef.current = isOutcomeUnknown(result.error) ? { request, key } : null;

    dispatch(api.util.invalidateTags(['coins', 'ai_jobs']));
    if (result.job) dispatch(cacheJob(result.job));
    return result;
  };
}
