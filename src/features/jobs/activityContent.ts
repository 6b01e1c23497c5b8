import { createFormatter } from '@/format';
import { i18n, type Language } from '@/i18n';
import type { LiveActivityContent } from '@/platform';

import { getDisplayStatus, getJobHref, type Job } from './job';

/** Anyone can read the lock screen, so the content never includes the home or the result. */
export function buildActivityContent(job: Job, language: Language): LiveActivityContent {
  const t = i18n.getFixedT(language, 'jobs');
  const status = getDisplayStatus(job);
  const detailsByStatus = {
    running: createFormatter(language).formatPercent(job.progress, { fractionDigits: 0 }),
    succeeded: t('activity.succeeded'),
    failed: t('notCharged'),
  };
  return {
    path: getJobHref(job) as string,
    category: t('activity.category'),
    title: t(`kind.${job.kind}.${status}`),
    status,
    progress: job.progress,
    detail: detailsByStatus[status],
    staleDetail: t('activity.stale'),
  };
}
