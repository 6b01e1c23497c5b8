import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetNegotiationQuery, type ChatResponse } from '@/api';
import { getSaleTimelineHref } from '@/features/offers';
import { useCurrentTime } from '@/format';
import { StepBar, Touchable } from '@/ui';

import { getStage, STAGES } from './saleRules';

interface StageBarProps {
  chat: ChatResponse;
  /** Whether a visit was confirmed. */
  hasVisit: boolean;
}

export function StageBar({ chat, hasVisit }: StageBarProps): ReactElement {
  const { t } = useTranslation('sale');
  const { data: negotiation } = useGetNegotiationQuery({ threadId: chat.id });
  const stage = getStage(negotiation, hasVisit, useCurrentTime());
  return (
    <Touchable
      feedback="row"
      aria-label={t('stageBar', { stage: t(`stages.${stage}`) })}
      onPress={() => router.push(getSaleTimelineHref(chat.id))}
      className="-mb-1 min-h-11 justify-center"
    >
      <View aria-hidden>
        <StepBar
          stepCount={STAGES.length}
          completedCount={STAGES.indexOf(stage) + 1}
          labels={STAGES.map((name) => t(`stages.${name}`))}
        />
      </View>
    </Touchable>
  );
}
