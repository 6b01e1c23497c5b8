import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { QuoteResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, Icon, Text } from '@/ui';

import { BreakdownBar } from './BreakdownBar';
import { getQuoteHref } from './hrefs';
import { usePlanSummary } from './usePlanSummary';

export function QuoteCard({ quote }: { quote: QuoteResponse }): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros } = useFormatter();
  const summary = usePlanSummary(quote);

  return (
    <Card className="gap-3" onPress={() => router.push(getQuoteHref(quote.homeId, quote.id))}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="footnote" color="muted">
            {summary}
          </Text>
          <Text variant="figure">{formatEuros(quote.total)}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="muted" />
      </View>
      <BreakdownBar groups={quote.groups} />
      <Text variant="label" color="secondary" numberOfLines={2}>
        {quote.plan.works.map((work) => t(`groups.${work}`)).join(' · ')}
      </Text>
    </Card>
  );
}
