import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { api, useErrorMessage, type ListingDraftResponse } from '@/api';
import { useJob } from '@/features/jobs';
import { useAppDispatch } from '@/store';
import { Button, Card, ProgressBar, RetryNotice, SectionHeading, Text } from '@/ui';

interface DraftJobCardProps {
  jobId: string;
  currentText: string;
  onApply: (text: string) => void;
  onDiscard: () => void;
}

/** Follows a job. Its result fills an empty `currentText`; otherwise the seller decides. */
export function DraftJobCard({
  jobId,
  currentText,
  onApply,
  onDiscard,
}: DraftJobCardProps): ReactElement {
  const { t } = useTranslation(['selling', 'jobs']);
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const { job, error, refetch } = useJob(jobId);
  const description =
    job?.status === 'succeeded' ? (job.result as ListingDraftResponse).description : null;

  const onResult = useEffectEvent((text: string) => {
    dispatch(api.util.invalidateTags(['coins']));
    if (currentText === '') onApply(text);
  });
  useEffect(() => {
    if (description !== null) onResult(description);
  }, [description]);

  if (!job && error) {
    return <RetryNotice tone="danger" message={getErrorMessage(error)} onRetry={refetch} />;
  }
  if (job?.status === 'failed') {
    return (
      <RetryNotice
        title={t('jobs:kind.listing.failed')}
        message={t('draft.failed')}
        onRetry={onDiscard}
      />
    );
  }
  if (description === null) {
    const title = t('jobs:kind.listing.running');
    return (
      <Card className="gap-3">
        <SectionHeading
          title={title}
          subtitle={t(`draft.stages.${job?.stage === 'writing' ? 'writing' : 'surroundings'}`)}
        />
        <ProgressBar label={title} progress={job?.progress ?? 0} />
      </Card>
    );
  }
  return (
    <Card className="gap-2.5 pb-2">
      <SectionHeading title={t('jobs:kind.listing.succeeded')} />
      <Text selectable variant="callout" color="secondary">
        {description}
      </Text>
      <Button size="medium" label={t('draft.replace')} onPress={() => onApply(description)} />
      <Button
        size="medium"
        variant="tinted"
        label={t('draft.append')}
        onPress={() => onApply(`${currentText}\n\n${description}`)}
      />
      <Button size="medium" variant="text" label={t('draft.discard')} onPress={onDiscard} />
    </Card>
  );
}
