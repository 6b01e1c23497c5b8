import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { Text } from '@/ui';

export function AskingRange({
  low,
  price,
  high,
}: Record<'low' | 'price' | 'high', number>): ReactElement {
  const { t } = useTranslation('appraisal');
  const { formatEuros } = useFormatter();
  const bounds = { low: formatEuros(low), high: formatEuros(high) };

  return (
    <View accessible role="img" aria-label={t('askingPrice.rangeLabel', bounds)} className="gap-1">
      <View className="flex-row items-center gap-0.5">
        <View
          className="h-2 rounded-full bg-accent-graphic opacity-30"
          style={{ flexGrow: price - low }}
        />
        <View className="h-5 w-1 rounded-full bg-accent-graphic" />
        <View
          className="h-2 rounded-full bg-accent-graphic opacity-30"
          style={{ flexGrow: high - price }}
        />
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" weight="semibold">
          {bounds.low}
        </Text>
        <Text variant="label" weight="semibold">
          {bounds.high}
        </Text>
      </View>
      <Text variant="caption" color="muted">
        {t('askingPrice.range')}
      </Text>
    </View>
  );
}
