import difference from 'lodash/difference';
import { useEffect } from 'react';

import { api, toApiError } from '@/api';
import { useAppDispatch, useSession } from '@/store';

import { useBillPhotoStore } from './billPhotos';

/** Removes every bill photo on sign-out, and that of a job which was acknowledged or deleted. */
export function BillPhotoCleanup(): null {
  const dispatch = useAppDispatch();
  const { userId } = useSession();
  const { listJobIds, removePhoto } = useBillPhotoStore();
  // A refetch that returns an equal list changes only `fulfilledTimeStamp`.
  const { data: jobList, fulfilledTimeStamp } = api.endpoints.listAiJobs.useQueryState({});

  useEffect(() => {
    // `jobList` may predate a job, so the server confirms that an unlisted one is closed.
    async function isJobClosed(jobId: string): Promise<boolean> {
      const { data: job, error } = await dispatch(
        api.endpoints.getAiJob.initiate({ jobId }, { subscribe: false, forceRefetch: true }),
      );
      return error ? toApiError(error).status === 404 : job?.isAcknowledged === true;
    }

    async function removeUnusedPhotos(): Promise<void> {
      const listedIds = jobList?.items.map(({ id }) => id) ?? [];
      for (const jobId of difference(await listJobIds(), listedIds)) {
        if (userId === null || (await isJobClosed(jobId))) await removePhoto(jobId);
      }
    }

    void removeUnusedPhotos();
  }, [dispatch, fulfilledTimeStamp, jobList, listJobIds, removePhoto, userId]);

  return null;
}
