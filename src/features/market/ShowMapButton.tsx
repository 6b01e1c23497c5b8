import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, Touchable } from '@/ui';

import { useMarketParams } from './useMarketParams';

/** Pinned beside the filters, where it stays visible without covering a card. */
export function ShowMapButton(): ReactElement {
  const { t } = useTranslation('market');
  const { setDisplay } = useMarketParams();
  const label = t('results.showMap');
  return (
    <View className="border-l border-border-strong pl-2 pr-4">
      <Touchable aria-label={label} onPress={() => setDisplay({ view: 'map' })} className="py-1">
        <View className="min-h-9 flex-row items-center gap-1.5 rounded-full bg-foreground px-3">
          <Icon name="map-outline" size={16} color="card" />
          <Text variant="label" weight="semibold" color="card" maxFontSizeMultiplier={1.5}>
            {label}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}
