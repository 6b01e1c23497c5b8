import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/ui';

import { useIsOnline, useRejectedEdits, useWaitingEditCount, type RejectedEdit } from './hooks';
import { RejectedEditCard } from './RejectedEditCard';
import { useOfflineSelector } from './state';

interface SyncNoticeProps {
  /** Opens the form that the edit came from, filled in with its `input`. */
  onCorrect: (rejectedEdit: RejectedEdit) => void;
}

/** Shows each rejected edit, and the edits that are delayed although the phone is online. */
export function SyncNotice({ onCorrect }: SyncNoticeProps): ReactElement {
  const { t } = useTranslation('offline');
  const isOnline = useIsOnline();
  const waitingEditCount = useWaitingEditCount();
  const hasReplayFailed = useOfflineSelector((state) => state.replay.hasFailed);
  const { rejectedEdits } = useRejectedEdits();

  return (
    <>
      {rejectedEdits.map((rejectedEdit) => (
        <RejectedEditCard
          key={rejectedEdit.id}
          rejectedEdit={rejectedEdit}
          onCorrect={() => onCorrect(rejectedEdit)}
        />
      ))}
      {isOnline && hasReplayFailed && waitingEditCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-upload-outline"
          title={t('delayed.title', { count: waitingEditCount })}
          message={t('delayed.message')}
        />
      )}
    </>
  );
}
