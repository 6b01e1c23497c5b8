import type { Href } from 'expo-router';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { api, QueryFallback, useAcknowledgeAiJobMutation, useErrorMessage } from '@/api';
import { useIsOnline } from '@/offline';
import { useAppDispatch } from '@/store';
import {
  ActionBar,
  Button,
  EmptyView,
  Notice,
  Page,
  Skeleton,
  SkeletonGroup,
  useGoBack,
  type Action,
} from '@/ui';

import { getDisplayStatus, type Job } from './job';
import { awaitedJobIds } from './jobCache';
import { JobFailure } from './JobFailure';
import { useJob } from './useJob';

interface JobPageProps {
  jobId: string;
  title: string;
  subtitle?: string;
  parentHref: Href;
  renderProgress: (job: Job) => ReactNode;
  /** Keeps the progress on screen after success, while an animation completes. */
  isRevealing?: boolean;
  /** For a result that the user has yet to save: the caller acknowledges the job after saving. */
  keepsResultListed?: boolean;
  onRetry: () => void;
  /** The manual way, offered after a failure. */
  alternative?: Action;
  /** Renders the whole screen for a job that has succeeded. */
  children: (job: Job) => ReactNode;
}

/** Follows a job to its result or failure, and then removes its card from Homes. */
export function JobPage({
  jobId,
  renderProgress,
  isRevealing = false,
  keepsResultListed = false,
  onRetry,
  alternative,
  children,
  ...headerProps
}: JobPageProps): ReactElement {
  const { t } = useTranslation(['jobs', 'common']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const goBack = useGoBack(headerProps.parentHref);
  const { job, ...query } = useJob(jobId);
  const [acknowledgeJob] = useAcknowledgeAiJobMutation();

  const status = job && getDisplayStatus(job);
  const isResultShown = status === 'succeeded' && !isRevealing;
  const isDelivered = status === 'failed' || (isResultShown && !keepsResultListed);
  const shouldAcknowledge = isDelivered && isOnline && !job?.isAcknowledged;

  useEffect(() => {
    if (shouldAcknowledge) void acknowledgeJob({ jobId });
  }, [acknowledgeJob, jobId, shouldAcknowledge]);

  useEffect(() => {
    if (status === 'running') {
      awaitedJobIds.add(jobId);
    } else if (status && awaitedJobIds.delete(jobId)) {
      // Polling saw the end before `JobUpdates`, so the socket's `invalidate` event may be lost too.
      dispatch(api.util.invalidateTags(['coins', 'collection']));
    }
  }, [dispatch, jobId, status]);

  if (job && isResultShown) return <>{children(job)}</>;
  if (job?.status === 'failed') {
    return (
      <Page {...headerProps} title={t(`kind.${job.kind}.title`)}>
        <JobFailure job={job} alternative={alternative} onRetry={onRetry} />
      </Page>
    );
  }
  if (job) {
    return (
      <Page
        {...headerProps}
        footer={
          <ActionBar>
            <Button
              className="flex-1"
              variant="secondary"
              label={t('background')}
              onPress={goBack}
            />
          </ActionBar>
        }
      >
        {renderProgress(job)}
        {isOnline ? (
          <Notice message={t('canLeave', { count: job.cost })} />
        ) : (
          <Notice tone="warning" icon="cloud-offline" message={t('runningOffline')} />
        )}
      </Page>
    );
  }

  function renderFallback(): ReactElement {
    if (query.error?.status === 404) {
      return (
        <EmptyView
          scene="search"
          title={t('notFound')}
          message={getErrorMessage(query.error)}
          action={{ label: t('common:close'), onPress: goBack }}
        />
      );
    }
    return (
      <QueryFallback query={query} errorTitle={t('loadFailed')}>
        <SkeletonGroup className="gap-3">
          <Skeleton shape="card" className="h-48" />
          <Skeleton shape="card" className="h-60" />
        </SkeletonGroup>
      </QueryFallback>
    );
  }

  return <Page {...headerProps}>{renderFallback()}</Page>;
}
