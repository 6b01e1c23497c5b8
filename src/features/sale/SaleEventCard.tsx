import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetNegotiationQuery, type ChatResponse } from '@/api';
import { getSaleTimelineHref, NegotiationFallback } from '@/features/offers';
import { useFormatter } from '@/format';
import { Card, Icon, IconDisc, Text } from '@/ui';

import { BuyerHomeButton } from './BuyerHomeButton';
import { findCurrentStep, type SaleProps } from './saleRules';
import { useNextStepText } from './useNextStepText';

const STATUS_STYLES = {
  in_progress: { icon: 'document-text', tone: 'accent' },
  completed: { icon: 'key', tone: 'success' },
  cancelled: { icon: 'close', tone: 'neutral' },
} as const;

function SaleSummary({ chat, sale }: SaleProps): ReactElement {
  const { t } = useTranslation('sale');
  const { formatDate, formatEuros } = useFormatter();
  const getNextStepText = useNextStepText({ chat, sale });
  const step = findCurrentStep(sale);

  function getDetail(): string {
    if (step) return getNextStepText(step);
    if (sale.cancellationReason) return t(`reasons.${sale.cancellationReason}`);
    return `${formatEuros(sale.priceEur)} · ${formatDate(sale.soldOn)}`;
  }

  return (
    <View className="gap-2">
      <Card
        onPress={() => router.push(getSaleTimelineHref(chat.id))}
        className="flex-row items-center gap-3"
      >
        <IconDisc {...STATUS_STYLES[sale.status]} />
        <View className="flex-1">
          <Text variant="callout" weight="semibold">
            {step ? t(`steps.${step.kind}.title`) : t(`status.${sale.status}`)}
          </Text>
          <Text variant="footnote" color="muted">
            {getDetail()}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </Card>
      <BuyerHomeButton chat={chat} sale={sale} variant="primary" />
    </View>
  );
}

interface SaleEventCardProps {
  chat: ChatResponse;
  /** Defaults to the thread's latest sale. */
  saleId?: string;
}

export function SaleEventCard({ chat, saleId }: SaleEventCardProps): ReactElement {
  const query = useGetNegotiationQuery({ threadId: chat.id });
  const sales = query.data?.sales ?? [];
  const sale = saleId ? sales.find(({ id }) => id === saleId) : sales.at(-1);
  return sale ? <SaleSummary chat={chat} sale={sale} /> : <NegotiationFallback query={query} />;
}
