import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppraisalJobResponse, PartialAppraisal } from '@/api';
import { getHomeHref, useHomes, type Home } from '@/features/homes';
import { getJobHref, JobPage, useJob } from '@/features/jobs';
import { useServices } from '@/platform';
import { Page, useShowToast } from '@/ui';

import { AppraisalProgress } from './AppraisalProgress';
import { useAppraisalAction } from './useAppraisalAction';
import { useFactorReveal } from './useFactorReveal';

function getReceivedAppraisal(job: AppraisalJobResponse | undefined): PartialAppraisal | null {
  return job?.result ? { ...job.result, pendingFactorNames: [] } : (job?.partialResult ?? null);
}

function ValueTabRedirect({ homeId }: { homeId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const { haptics } = useServices();
  const showToast = useShowToast();

  useFocusEffect(
    useCallback(() => {
      haptics.playSuccess();
      showToast({ message: t('kind.appraisal.succeeded') });
      router.dismissTo(getHomeHref(homeId, 'value'));
    }, [haptics, homeId, showToast, t]),
  );

  return <Page />;
}

export function AppraisalJobScreen({ home, jobId }: { home: Home; jobId: string }): ReactElement {
  const { t } = useTranslation('appraisal');
  const { refetch: refetchHomes } = useHomes();
  const { action, alternative } = useAppraisalAction(home, (newJob) =>
    router.replace(getJobHref(newJob)),
  );
  const job = useJob(jobId).job as AppraisalJobResponse | undefined;
  const appraisal = getReceivedAppraisal(job);
  const hasResult = job?.status === 'succeeded';
  const { revealedCount, isRevealing } = useFactorReveal(appraisal?.factors.length ?? 0, hasResult);

  useEffect(() => {
    // The socket's invalidation may be lost, and the Value tab must show the paid result.
    if (hasResult) void refetchHomes();
  }, [hasResult, refetchHomes]);

  return (
    <>
      <JobPage
        jobId={jobId}
        title={t('progress.title')}
        subtitle={home.address}
        parentHref={getHomeHref(home.id, 'value')}
        isRevealing={isRevealing}
        alternative={alternative}
        onRetry={() => action.open()}
        renderProgress={() => (
          <AppraisalProgress home={home} appraisal={appraisal} revealedCount={revealedCount} />
        )}
      >
        {() => <ValueTabRedirect homeId={home.id} />}
      </JobPage>
      {action.sheet}
    </>
  );
}
