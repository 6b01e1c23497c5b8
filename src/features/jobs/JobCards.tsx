import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { api, useAcknowledgeAiJobMutation, useErrorMessage } from '@/api';
import { PAID_ACTION_ICONS } from '@/features/coins';
import { useIsOnline } from '@/offline';
import { useTheme } from '@/theme';
import { IconButton, Row, RowGroup, useShowToast } from '@/ui';

import { getDisplayStatus, getJobHref, isJobFinished, type Job } from './job';

const POLLING_INTERVAL_MS = 5_000;
const STATUS_TONES = { running: 'accent', succeeded: 'success', failed: 'warning' } as const;

function DismissButton({ jobId }: { jobId: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const showToast = useShowToast();
  const getErrorMessage = useErrorMessage();
  const [acknowledgeJob] = useAcknowledgeAiJobMutation();

  async function dismissJob(): Promise<void> {
    const { error } = await acknowledgeJob({ jobId });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  return <IconButton icon="close" label={t('dismiss')} onPress={dismissJob} className="mr-1" />;
}

function JobRow({ job, address }: { job: Job; address: string }): ReactElement {
  const { t } = useTranslation('jobs');
  const { colors } = useTheme();
  const status = getDisplayStatus(job);

  return (
    <View className="flex-row items-center">
      <View className="flex-1">
        <Row
          icon={PAID_ACTION_ICONS[job.kind]}
          tone={STATUS_TONES[status]}
          label={t(`kind.${job.kind}.${status}`)}
          detail={status === 'failed' ? t('notCharged') : address}
          trailing={
            status === 'running' && <ActivityIndicator aria-hidden color={colors.accentGraphic} />
          }
          onPress={() => router.navigate(getJobHref(job))}
        />
      </View>
      {status !== 'running' && <DismissButton jobId={job.id} />}
    </View>
  );
}

interface JobCardsProps {
  homes: readonly { id: string; address: string }[];
}

/** A row for each job that is running, or whose outcome the user has not seen. */
export function JobCards({ homes }: JobCardsProps): ReactElement | null {
  const isOnline = useIsOnline();
  const jobs = api.endpoints.listAiJobs.useQueryState({}).data?.items ?? [];
  const shouldPoll = isOnline && !jobs.every(isJobFinished);
  api.endpoints.listAiJobs.useQuerySubscription(
    {},
    { pollingInterval: shouldPoll ? POLLING_INTERVAL_MS : 0 },
  );

  const rows = jobs.flatMap((job) => {
    const home = homes.find(({ id }) => id === job.homeId);
    return home ? <JobRow key={job.id} job={job} address={home.address} /> : [];
  });
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
