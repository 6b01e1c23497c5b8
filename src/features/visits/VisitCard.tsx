import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, type ChatResponse, type VisitResponse, type VisitStatus } from '@/api';
import { useSession } from '@/store';
import {
  Card,
  Icon,
  IconDisc,
  Notice,
  RetryNotice,
  Skeleton,
  SkeletonGroup,
  Text,
  type IconName,
  type Tone,
} from '@/ui';

import { ConfirmedDetails } from './ConfirmedDetails';
import { ProposedTimes } from './ProposedTimes';
import { useSlotText } from './useSlotText';
import { useVisits } from './useVisits';
import { VisitActions } from './VisitActions';

const STATUS_STYLES: Record<VisitStatus, { icon: IconName; tone: Tone }> = {
  proposed: { icon: 'calendar', tone: 'accent' },
  confirmed: { icon: 'calendar', tone: 'success' },
  completed: { icon: 'calendar', tone: 'success' },
  rescheduled: { icon: 'swap-horizontal', tone: 'neutral' },
  cancelled: { icon: 'close', tone: 'neutral' },
  expired: { icon: 'time-outline', tone: 'neutral' },
};

function LoadedCard({ chat, visit }: { chat: ChatResponse; visit: VisitResponse }): ReactElement {
  const { t } = useTranslation('visits');
  const { userId } = useSession();
  const formatSlot = useSlotText();
  const { status, startsAt, proposedTimes } = visit;
  const isInvitation = status === 'proposed' && visit.proposerId !== userId;
  const canConfirm = isInvitation && !chat.readOnlyReason;

  function getDetail(): string {
    if (status === 'proposed') {
      return `${t(isInvitation ? 'card.chooseTime' : 'card.awaitingReply')} · ${t('romeTime')}`;
    }
    const slots = (startsAt ? [startsAt] : proposedTimes).map(formatSlot).join(' · ');
    if (status === 'confirmed') return `${slots} · ${t('romeTime')}`;
    return visit.location ? `${slots} · ${visit.location.address}` : slots;
  }

  return (
    <Card className={`gap-3 ${canConfirm ? 'border border-accent-graphic' : ''}`}>
      <View accessible className="flex-row items-center gap-3">
        <IconDisc {...STATUS_STYLES[status]} />
        <View className="flex-1">
          <Text weight="semibold">{t(`status.${status}`)}</Text>
          <Text variant="footnote" color="secondary">
            {getDetail()}
          </Text>
        </View>
        {status === 'confirmed' && <Icon name="checkmark-circle" size={24} color="success" />}
      </View>
      {status === 'proposed' && <ProposedTimes chat={chat} visit={visit} canConfirm={canConfirm} />}
      {status === 'confirmed' && <ConfirmedDetails chat={chat} visit={visit} />}
      {(status === 'proposed' || status === 'confirmed') && (
        <VisitActions chat={chat} visit={visit} isInvitation={isInvitation} />
      )}
    </Card>
  );
}

export function VisitCard({
  chat,
  visitId,
}: {
  chat: ChatResponse;
  visitId: string;
}): ReactElement {
  const { t } = useTranslation('visits');
  const getErrorMessage = useErrorMessage();
  const { visits, error, isFetching, refetch } = useVisits(chat.id);
  const visit = visits?.find(({ id }) => id === visitId);

  if (visit) return <LoadedCard chat={chat} visit={visit} />;
  if (isFetching) {
    return (
      <SkeletonGroup>
        <Skeleton shape="card" className="h-20" />
      </SkeletonGroup>
    );
  }
  if (!error) return <Notice icon="calendar-outline" message={t('card.unavailable')} />;
  return (
    <RetryNotice title={t('card.loadFailed')} message={getErrorMessage(error)} onRetry={refetch} />
  );
}
