import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCancelVisitMutation, type ChatResponse, type VisitResponse } from '@/api';
import { Button, ConfirmSheet } from '@/ui';

import { useVisitRequest } from './useVisitRequest';
import { VisitSheet } from './VisitSheet';

interface VisitActionsProps {
  chat: ChatResponse;
  visit: VisitResponse;
  /** True for a proposal of the counterpart, which is declined rather than cancelled. */
  isInvitation: boolean;
}

/** Reschedules or cancels an open visit. A read-only chat still allows cancelling. */
export function VisitActions({ chat, visit, isInvitation }: VisitActionsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { isPending, errorMessage, clearError, sendRequest } = useVisitRequest(chat.id);
  const [cancelVisit] = useCancelVisitMutation();
  const [openSheet, setOpenSheet] = useState<'reschedule' | 'cancel' | null>(null);
  const action = isInvitation ? 'decline' : 'cancel';

  function closeSheet(): void {
    clearError();
    setOpenSheet(null);
  }

  async function submitCancellation(): Promise<void> {
    if (await sendRequest(() => cancelVisit({ threadId: chat.id, visitId: visit.id })))
      closeSheet();
  }

  return (
    <View className="-mb-2 -mt-1 flex-row gap-2">
      {!chat.readOnlyReason && (
        <Button
          size="small"
          variant="text"
          className="flex-1"
          label={t(isInvitation ? 'card.otherTimes' : 'card.reschedule')}
          onPress={() => setOpenSheet('reschedule')}
        />
      )}
      <Button
        size="small"
        variant="dangerText"
        className="flex-1"
        label={t(`${action}.open`)}
        onPress={() => setOpenSheet('cancel')}
      />
      <VisitSheet chat={chat} visible={openSheet === 'reschedule'} onClose={closeSheet} />
      <ConfirmSheet
        destructive
        visible={openSheet === 'cancel'}
        icon="calendar-clear-outline"
        title={t(`${action}.title`)}
        message={t(visit.status === 'confirmed' ? 'cancel.confirmedMessage' : 'cancel.message')}
        confirmLabel={t(`${action}.confirm`)}
        cancelLabel={t('cancel.keep')}
        loading={isPending}
        error={errorMessage}
        onConfirm={() => void submitCancellation()}
        onCancel={closeSheet}
      />
    </View>
  );
}
