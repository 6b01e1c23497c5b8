import without from 'lodash/without';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import {
  useProposeVisitMutation,
  useRescheduleVisitMutation,
  type ChatResponse,
  type ProposeVisitRequest,
} from '@/api';
import { Button, FormSheet, Notice } from '@/ui';

import { ChosenSlots } from './ChosenSlots';
import { SlotPicker } from './SlotPicker';
import { MAX_SLOT_COUNT } from './slots';
import { useSlotText } from './useSlotText';
import { useVisitRequest } from './useVisitRequest';
import { useVisits } from './useVisits';

interface VisitSheetProps {
  chat: ChatResponse;
  visible: boolean;
  onClose: () => void;
}

/** The id changes with `times`, so that only a retry of the same proposal repeats it. */
function createProposal(times: string[] = []): ProposeVisitRequest {
  return { id: generateUuid(), times };
}

/** Proposes times for a visit. They replace the open visit of `chat`, if it has one. */
export function VisitSheet({ chat, visible, onClose }: VisitSheetProps): ReactElement {
  const { t } = useTranslation('visits');
  const formatSlot = useSlotText();
  const threadId = chat.id;
  const { openVisit } = useVisits(threadId);
  const { isPending, errorMessage, clearError, sendRequest } = useVisitRequest(threadId);
  const [proposeVisit] = useProposeVisitMutation();
  const [rescheduleVisit] = useRescheduleVisitMutation();
  const [proposal, setProposal] = useState(createProposal);
  const [isOverLimit, setIsOverLimit] = useState(false);
  const { times } = proposal;

  function changeTimes(nextTimes: string[]): void {
    clearError();
    setIsOverLimit(nextTimes.length > MAX_SLOT_COUNT);
    if (nextTimes.length <= MAX_SLOT_COUNT) setProposal(createProposal(nextTimes));
  }

  function closeSheet(): void {
    changeTimes([]);
    onClose();
  }

  async function submitProposal(): Promise<void> {
    const arg = { threadId, proposeVisitRequest: proposal };
    const isSent = await sendRequest(() =>
      openVisit ? rescheduleVisit({ ...arg, visitId: openVisit.id }) : proposeVisit(arg),
    );
    if (isSent) closeSheet();
  }

  function getSubtitle(): string {
    if (!openVisit) return t('sheet.subtitle');
    return openVisit.startsAt
      ? t('sheet.replacesConfirmed', { slot: formatSlot(openVisit.startsAt) })
      : t('sheet.replacesProposed');
  }

  function renderNotice(): ReactElement {
    if (errorMessage) return <Notice tone="danger" message={errorMessage} />;
    if (isOverLimit) return <Notice tone="danger" message={t('sheet.limit')} />;
    return <Notice icon="location-outline" message={t(`sheet.disclosure.${chat.role}`)} />;
  }

  return (
    <FormSheet
      visible={visible}
      isDirty={times.length > 0}
      icon="calendar"
      title={t(openVisit ? 'sheet.rescheduleTitle' : 'sheet.title')}
      subtitle={getSubtitle()}
      onClose={closeSheet}
      footer={
        <>
          <ChosenSlots times={times} onRemove={(time) => changeTimes(without(times, time))} />
          {renderNotice()}
          <Button
            label={t('sheet.submit', { count: Math.max(1, times.length) })}
            disabled={times.length === 0}
            loading={isPending}
            onPress={() => void submitProposal()}
          />
        </>
      }
    >
      <SlotPicker value={times} onChange={changeTimes} />
    </FormSheet>
  );
}
