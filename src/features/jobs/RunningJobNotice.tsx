import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useListAiJobsQuery } from '@/api';
import type { PaidActionKind } from '@/features/coins';
import { Notice } from '@/ui';

import { getJobHref, isJobFinished } from './job';

interface RunningJobNoticeProps {
  kind: PaidActionKind;
  homeId: string;
  onOpen: () => void;
}

/** Links to an unfinished job of the same `kind` and `homeId` before the user pays for another. */
export function RunningJobNotice({
  kind,
  homeId,
  onOpen,
}: RunningJobNoticeProps): ReactElement | null {
  const { t } = useTranslation('jobs');
  const { data } = useListAiJobsQuery({});
  const runningJob = data?.items.find(
    (job) => job.kind === kind && job.homeId === homeId && !isJobFinished(job),
  );
  if (!runningJob) return null;

  return (
    <Notice
      tone="accent"
      message={t('sheet.alreadyRunning')}
      action={{
        label: t('view'),
        onPress() {
          onOpen();
          router.navigate(getJobHref(runningJob));
        },
      }}
    />
  );
}
