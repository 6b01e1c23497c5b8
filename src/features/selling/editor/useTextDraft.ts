import { useState } from 'react';

import { useAcknowledgeAiJobMutation, useListAiJobsQuery } from '@/api';

export interface TextDraft {
  /** A job that is running, or whose outcome the seller has not handled. */
  jobId: string | undefined;
  followJob: (jobId: string) => void;
  markHandled: (jobId: string) => void;
  /** Call once the text is saved. Until then, a paid draft is offered again on the next visit. */
  acknowledgeHandledJobs: () => void;
  discardJob: (jobId: string) => void;
}

export function useTextDraft(homeId: string): TextDraft {
  const { data } = useListAiJobsQuery({});
  const [acknowledgeJob] = useAcknowledgeAiJobMutation();
  const [startedJobId, setStartedJobId] = useState<string>();
  const [handledIds, setHandledIds] = useState<string[]>([]);
  const listedIds = (data?.items ?? [])
    .filter((job) => job.kind === 'listing' && job.homeId === homeId)
    .map(({ id }) => id);

  function markHandled(jobId: string): void {
    setHandledIds((ids) => [...ids, jobId]);
  }

  return {
    jobId: [startedJobId, ...listedIds].find((id) => id && !handledIds.includes(id)),
    followJob: setStartedJobId,
    markHandled,
    acknowledgeHandledJobs() {
      for (const jobId of listedIds) {
        if (handledIds.includes(jobId)) void acknowledgeJob({ jobId });
      }
    },
    discardJob(jobId) {
      markHandled(jobId);
      void acknowledgeJob({ jobId });
    },
  };
}
