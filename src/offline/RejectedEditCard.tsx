import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage } from '@/api';
import { Button, Card, ConfirmSheet, Notice, useShowToast } from '@/ui';

import { isGoneError } from './edits';
import { useRejectedEdits, type RejectedEdit } from './hooks';

interface RejectedEditCardProps {
  rejectedEdit: RejectedEdit;
  onCorrect: () => void;
}

export function RejectedEditCard({ rejectedEdit, onCorrect }: RejectedEditCardProps): ReactElement {
  const { id, kind, input, error } = rejectedEdit;
  const { t } = useTranslation('offline');
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const { discardRejectedEdit } = useRejectedEdits();
  const [isConfirming, setIsConfirming] = useState(false);
  const isCorrectable = Object.keys(input).length > 0 && !isGoneError(error);

  function discardEdit(): void {
    setIsConfirming(false);
    discardRejectedEdit(id).catch((storageError: unknown) =>
      showToast({ tone: 'danger', message: getErrorMessage(storageError) }),
    );
  }

  return (
    <Card>
      <View className="gap-3">
        <Notice tone="danger" title={t(`rejected.${kind}`)} message={getErrorMessage(error)} />
        {isCorrectable ? (
          <View className="flex-row gap-3">
            <Button
              className="flex-1"
              size="medium"
              variant="secondary"
              label={t('discard.label')}
              onPress={() => setIsConfirming(true)}
            />
            <Button className="flex-1" size="medium" label={t('correct')} onPress={onCorrect} />
          </View>
        ) : (
          <Button size="medium" variant="secondary" label={t('dismiss')} onPress={discardEdit} />
        )}
      </View>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('discard.title')}
        message={t('discard.message')}
        confirmLabel={t('discard.confirm')}
        onConfirm={discardEdit}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}
