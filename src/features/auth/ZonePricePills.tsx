import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useListZonesQuery } from '@/api';
import { useFormatter } from '@/format';
import { shadows } from '@/theme';
import { Text } from '@/ui';

/** Ordered from north to south, and aligned with their positions on `WelcomeBackdrop`. */
const FEATURED_ZONES = [
  { name: 'Parioli', alignmentClass: 'items-end' },
  { name: 'Prati', alignmentClass: 'items-start' },
];

/** Current prices over the welcome map. A zone whose price is unavailable has no pill. */
export function ZonePricePills(): ReactElement {
  const { formatEurosPerSquareMetre } = useFormatter();
  const { data: zoneList } = useListZonesQuery({ city: 'Rome', includePolygons: false });

  return (
    <View className="min-h-32 grow justify-center gap-7 px-12">
      {FEATURED_ZONES.map(({ name, alignmentClass }) => {
        const price = zoneList?.items.find((zone) => zone.name === name)?.medianEurM2;
        if (!price) return null;
        return (
          <View key={name} className={alignmentClass}>
            <Animated.View entering={FadeIn}>
              <View
                className="rounded-full bg-white px-3 py-1.5"
                style={{ boxShadow: shadows.raised }}
              >
                <Text
                  variant="label"
                  weight="semibold"
                  color="brandNavy"
                  maxFontSizeMultiplier={1.3}
                >
                  {name} · {formatEurosPerSquareMetre(price)}
                </Text>
              </View>
            </Animated.View>
          </View>
        );
      })}
    </View>
  );
}
