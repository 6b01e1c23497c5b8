import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmVisitMutation, type ChatResponse, type VisitResponse } from '@/api';
import { useCurrentTime } from '@/format';
import { useServices } from '@/platform';
import { Button, Notice, OptionRow, Row, RowGroup } from '@/ui';

import { useSlotText } from './useSlotText';
import { useVisitRequest } from './useVisitRequest';

interface ProposedTimesProps {
  chat: ChatResponse;
  visit: VisitResponse;
  canConfirm: boolean;
}

export function ProposedTimes({ chat, visit, canConfirm }: ProposedTimesProps): ReactElement {
  const { t } = useTranslation('visits');
  const { haptics } = useServices();
  const formatSlot = useSlotText();
  const { isPending, errorMessage, clearError, sendRequest } = useVisitRequest(chat.id);
  const [confirmVisit] = useConfirmVisitMutation();
  const nowMs = useCurrentTime();
  const futureTimes = visit.proposedTimes.filter((time) => Date.parse(time) > nowMs);
  const [pressedTime, setPressedTime] = useState<string>();
  const selectedTime = futureTimes.find((time) => time === pressedTime) ?? futureTimes[0];

  function selectTime(time: string): void {
    clearError();
    setPressedTime(time);
  }

  async function confirmTime(startsAt: string): Promise<void> {
    const isConfirmed = await sendRequest(() =>
      confirmVisit({ threadId: chat.id, visitId: visit.id, confirmVisitRequest: { startsAt } }),
    );
    if (isConfirmed) haptics.playSuccess();
  }

  if (!canConfirm) {
    return (
      <RowGroup variant="inset">
        {visit.proposedTimes.map((time) => (
          <Row key={time} label={formatSlot(time)} disabled={!futureTimes.includes(time)} />
        ))}
      </RowGroup>
    );
  }
  return (
    <>
      <View role="radiogroup" aria-label={t('card.chooseTime')}>
        <RowGroup variant="inset">
          {visit.proposedTimes.map((time) => (
            <OptionRow
              key={time}
              label={formatSlot(time)}
              selected={time === selectedTime}
              disabled={!futureTimes.includes(time)}
              onPress={() => selectTime(time)}
            />
          ))}
        </RowGroup>
      </View>
      {chat.role === 'seller' && <Notice icon="location-outline" message={t('card.disclosure')} />}
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {selectedTime && (
        <Button
          size="medium"
          label={t('card.confirm')}
          loading={isPending}
          onPress={() => void confirmTime(selectedTime)}
        />
      )}
    </>
  );
}
