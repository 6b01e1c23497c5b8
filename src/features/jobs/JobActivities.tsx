import noop from 'lodash/noop';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';

import { useListAiJobsQuery } from '@/api';
import { useLanguage } from '@/i18n';
import { useServices } from '@/platform';
import { useSession } from '@/store';

import { buildActivityContent } from './activityContent';
import { isJobFinished, type Job } from './job';
import { useJob } from './useJob';

function ActivityUpdates({ listedJob }: { listedJob: Job }): null {
  const { liveActivities } = useServices();
  const language = useLanguage();
  const jobId = listedJob.id;
  const { job: followedJob } = useJob(jobId);
  const job = isJobFinished(listedJob) ? listedJob : followedJob;

  useEffect(() => {
    const content = job && buildActivityContent(job, language);
    if (content?.status === 'running') {
      liveActivities.showActivity(jobId, content).catch(noop);
    } else {
      // In the foreground, the app itself announces the outcome.
      const finalContent = AppState.currentState === 'background' ? content : undefined;
      liveActivities.endActivity(jobId, finalContent).catch(noop);
    }
  }, [liveActivities, jobId, job, language]);

  useEffect(
    () => () => void liveActivities.endActivity(jobId).catch(noop),
    [liveActivities, jobId],
  );

  return null;
}

/** Skips a job that had finished or timed out when it was first listed, as in an old cache. */
function JobActivity({ listedJob }: { listedJob: Job }): ReactElement | null {
  const [wasRunning] = useState(
    () => !isJobFinished(listedJob) && Date.parse(listedJob.expiresAt) > Date.now(),
  );
  return wasRunning ? <ActivityUpdates listedJob={listedJob} /> : null;
}

function ListedJobActivities(): ReactElement {
  const jobs = useListAiJobsQuery({}).currentData?.items ?? [];
  return (
    <>
      {jobs.map((job) => (
        <JobActivity key={job.id} listedJob={job} />
      ))}
    </>
  );
}

function LeftoverActivityCleanup(): null {
  const { liveActivities } = useServices();
  useEffect(() => void liveActivities.endAllActivities().catch(noop), [liveActivities]);
  return null;
}

/** Shows each running job outside the app. Activities are optional, so failures are ignored. */
export function JobActivities(): ReactElement {
  const isSignedIn = useSession().userId !== null;
  return (
    <>
      {/* Effects run in sibling order, so the cleanup precedes the first activity. */}
      <LeftoverActivityCleanup />
      {isSignedIn && <ListedJobActivities />}
    </>
  );
}
