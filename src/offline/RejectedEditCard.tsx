import { router } from 'expo-router';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { Button } from '@/ui';

import { CollectionsContext } from './collectionsContext';
import { DiscardButton } from './DiscardButton';
import { EditCard } from './EditCard';
import { isGoneError } from './edits';
import type { RejectedEdit } from './hooks';
import { removeRejection, retryRejection } from './queueRules';
import { useQueueUpdater } from './useQueueUpdater';

export function RejectedEditCard({ rejectedEdit }: { rejectedEdit: RejectedEdit }): ReactElement {
  const { id, kind, input, error, recordName, dependentCount } = rejectedEdit;
  const { t } = useTranslation(['offline', 'common']);
  const getErrorMessage = useErrorMessage();
  const updateQueue = useQueueUpdater();
  const isCorrectable = Object.keys(input).length > 0 && !isGoneError(error);
  const correctionPath = use(CollectionsContext)
    .map((collection) => collection.findCorrectionPath(rejectedEdit))
    .find(Boolean);

  function discardEdit(): void {
    updateQueue((queue) => removeRejection(queue, id));
  }

  return (
    <EditCard
      recordName={recordName}
      notice={{ tone: 'danger', title: t(`rejected.${kind}`), message: getErrorMessage(error) }}
    >
      {isCorrectable ? (
        <DiscardButton dependentCount={dependentCount} onDiscard={discardEdit} />
      ) : (
        <Button
          className="flex-1"
          size="medium"
          variant="secondary"
          label={t('dismiss')}
          onPress={discardEdit}
        />
      )}
      {isCorrectable && correctionPath !== undefined && (
        <Button
          className="flex-1"
          size="medium"
          label={t('correct')}
          onPress={() =>
            router.navigate({ pathname: correctionPath, params: { rejectedEditId: id } })
          }
        />
      )}
      {isCorrectable && correctionPath === undefined && kind === 'create' && (
        <Button
          className="flex-1"
          size="medium"
          label={t('common:retry')}
          onPress={() => updateQueue((queue) => retryRejection(queue, id))}
        />
      )}
    </EditCard>
  );
}
