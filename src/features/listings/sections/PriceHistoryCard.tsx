import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingPricePoint } from '@/api';
import { useFormatter } from '@/format';
import { Card, Text } from '@/ui';

/** `history` is oldest first, and is shown newest first. */
export function PriceHistoryCard({
  history,
}: {
  history: ListingPricePoint[];
}): ReactElement | null {
  const { t } = useTranslation('listing');
  const { formatDate, formatEuros, formatPercent } = useFormatter();
  if (history.length === 0) return null;

  const maxPrice = Math.max(...history.map(({ priceEur }) => priceEur));
  const entries = history.map((point, index) => {
    const previous = history[index - 1];
    if (!previous) return { ...point, label: t('history.listed') };
    const change = point.priceEur / previous.priceEur - 1;
    const percent = formatPercent(Math.abs(change));
    return { ...point, label: t(change < 0 ? 'history.lowered' : 'history.raised', { percent }) };
  });

  return (
    <Card className="gap-3">
      <Text role="heading" variant="heading">
        {t('history.title')}
      </Text>
      {entries.reverse().map(({ priceEur, publishedAt, label }, index) => (
        <View key={`${publishedAt}-${priceEur}`} accessible className="gap-1.5">
          <View className="flex-row items-baseline justify-between gap-3">
            <Text variant="label" color="secondary" className="flex-1">
              {`${formatDate(publishedAt)} · ${label}`}
            </Text>
            <Text variant="callout" weight="semibold" tabular>
              {formatEuros(priceEur)}
            </Text>
          </View>
          {history.length > 1 ? (
            <View
              className={`h-1.5 rounded-full ${index === 0 ? 'bg-accent-fill' : 'bg-track'}`}
              style={{ width: `${(100 * priceEur) / maxPrice}%` }}
            />
          ) : (
            <Text variant="caption" color="muted">
              {t('history.unchanged')}
            </Text>
          )}
        </View>
      ))}
    </Card>
  );
}
