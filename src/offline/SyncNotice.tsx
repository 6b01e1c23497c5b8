import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import { DiscardButton } from './DiscardButton';
import { EditCard } from './EditCard';
import { useIsOnline, useRejectedEdits } from './hooks';
import { cancelEdit, getDependents, getLane } from './queueRules';
import { RejectedEditCard } from './RejectedEditCard';
import { selectIsStalled } from './replaySlice';
import { useOfflineSelector } from './state';
import { useQueueUpdater } from './useQueueUpdater';

/** Shows each rejected edit, and the edits that are delayed although the phone is online. */
export function SyncNotice(): ReactElement {
  const { t } = useTranslation('offline');
  const wasUnreadable = useOfflineSelector((state) => state.queue.wasUnreadable);
  const { rejectedEdits } = useRejectedEdits();
  const updateQueue = useQueueUpdater();

  return (
    <>
      {wasUnreadable && (
        <Notice
          tone="danger"
          title={t('unreadable.title')}
          message={t('unreadable.message')}
          action={{
            label: t('dismiss'),
            onPress: () => updateQueue((queue) => ({ ...queue, wasUnreadable: false })),
          }}
        />
      )}
      {rejectedEdits.map((rejectedEdit) => (
        <RejectedEditCard key={rejectedEdit.id} rejectedEdit={rejectedEdit} />
      ))}
      <DelayNotice />
    </>
  );
}

function DelayNotice(): ReactElement | null {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const waitingEdits = useOfflineSelector((state) => state.queue.waiting);
  const hasReplayFailed = useOfflineSelector(({ queue, replay }) =>
    queue.waiting.some((edit) => replay.hasFailed[getLane(edit)]),
  );
  const stalledEdit = useOfflineSelector((state) =>
    state.queue.waiting.find(({ id }) => selectIsStalled(state, id)),
  );
  const updateQueue = useQueueUpdater();

  if (!isOnline || waitingEdits.length === 0) return null;
  if (stalledEdit) {
    return (
      <EditCard
        key={stalledEdit.id}
        recordName={stalledEdit.recordName}
        notice={{ tone: 'warning', title: t('stalled.title'), message: t('stalled.message') }}
      >
        <DiscardButton
          dependentCount={getDependents(waitingEdits, stalledEdit).length}
          onDiscard={() => updateQueue((queue) => cancelEdit(queue, stalledEdit))}
        />
      </EditCard>
    );
  }
  if (!hasReplayFailed) return null;
  return (
    <Notice
      tone="warning"
      icon="cloud-upload-outline"
      title={t('delayed.title', { count: waitingEdits.length })}
      message={t('delayed.message')}
    />
  );
}
