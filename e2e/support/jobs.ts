import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import type { Account } from './accounts';
import { READING_TIMEOUT_MS } from './billFiles';

/** Starts a paid job at `path` through the API, and returns it once it has succeeded. */
export async function runJob(account: Account, path: string, data?: object, options = {}) {
  const headers = { 'Idempotency-Key': randomUUID() };
  const { id } = await account.callApi('POST', path, data, { headers, ...options });
  const fetchJob = () => account.callApi('GET', `/ai/jobs/${id}`);
  await expect
    .poll(fetchJob, { timeout: READING_TIMEOUT_MS })
    .toMatchObject({ status: 'succeeded' });
  return fetchJob();
}
