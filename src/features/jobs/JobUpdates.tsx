import { router, usePathname } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSocketEvent } from '@/features/realtime';
import { useAppDispatch } from '@/store';
import { useShowToast } from '@/ui';

import { getDisplayStatus, getJobHref, isJobFinished, type Job } from './job';
import { awaitedJobIds, cacheJob } from './jobCache';

/** Caches each job that the socket delivers, and announces one that finishes in the background. */
export function JobUpdates(): null {
  const { t } = useTranslation('jobs');
  const dispatch = useAppDispatch();
  const pathname = usePathname();
  const showToast = useShowToast();

  useSocketEvent('aiJob', (payload) => {
    const job = payload as Job;
    const href = getJobHref(job);
    if (isJobFinished(job) && awaitedJobIds.delete(job.id) && pathname !== href) {
      showToast({
        tone: job.status === 'succeeded' ? 'success' : 'warning',
        message: t(`kind.${job.kind}.${getDisplayStatus(job)}`),
        action: { label: t('view'), onPress: () => router.navigate(href) },
      });
    }
    dispatch(cacheJob(job));
  });

  return null;
}
