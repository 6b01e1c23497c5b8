import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OwnListingEntry } from '@/features/selling';
import { useFormatter } from '@/format';
import { GradientPanel, IconDisc, Text } from '@/ui';

import { HomeFacts } from './HomeFacts';
import type { SectionProps } from './sections';

export function SoldOverview({ home }: SectionProps): ReactElement {
  const { t } = useTranslation('homes');
  const { formatDate, formatEuros } = useFormatter();
  return (
    <>
      <GradientPanel accessible className="gap-2 rounded-card p-4">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="label" color="onBrandMuted">
              {t('sold.date', { date: formatDate(home.soldOn) })}
            </Text>
            <Text variant="display" color="white">
              {formatEuros(home.soldPriceEur)}
            </Text>
          </View>
          <IconDisc icon="key" tone="success" size={48} />
        </View>
        <Text variant="label" color="onBrandMuted">
          {t('sold.note')}
        </Text>
      </GradientPanel>
      <OwnListingEntry home={home} />
      <HomeFacts home={home} />
    </>
  );
}
