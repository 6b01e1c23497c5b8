import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatter } from '@/format';
import { shadows, useTheme, zoneColorsByScheme } from '@/theme';
import { Text } from '@/ui';

export function PriceLegend({ thresholds }: { thresholds: readonly number[] }): ReactElement {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const { formatEuros, formatEurosPerSquareMetre } = useFormatter();
  const low = formatEuros(thresholds[0]);
  const high = formatEurosPerSquareMetre(thresholds.at(-1));

  return (
    <View
      accessible
      role="img"
      aria-label={t('legend', { low, high })}
      className="min-w-[168px] gap-1 rounded-control bg-card px-3 pb-1.5 pt-2.5"
      style={{ boxShadow: shadows.raised }}
    >
      <View className="h-2 flex-row overflow-hidden rounded-full">
        {zoneColorsByScheme[scheme].shades.map((backgroundColor) => (
          <View key={backgroundColor} className="flex-1" style={{ backgroundColor }} />
        ))}
      </View>
      <View className="flex-row justify-between gap-3">
        {[`< ${low}`, `> ${high}`].map((label) => (
          <Text key={label} variant="caption" color="secondary" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}
