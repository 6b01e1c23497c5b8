import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useListCitiesQuery } from '@/api';
import { Text } from '@/ui';

interface MapAttributionProps {
  cityId: string;
  bottom: number;
}

export function MapAttribution({ cityId, bottom }: MapAttributionProps): ReactElement {
  const { t } = useTranslation('map');
  const { data: cityList } = useListCitiesQuery(undefined, { refetchOnMountOrArgChange: false });
  const city = cityList?.items.find(({ id }) => id === cityId);
  const credits = compact([city?.mapAttribution, t('zoneAttribution')]).join(' · ');

  return (
    <View className="absolute inset-x-3 items-center" style={{ bottom, pointerEvents: 'none' }}>
      <View className="rounded-xs bg-card px-1.5 opacity-90">
        <Text
          variant="caption"
          color="secondary"
          maxFontSizeMultiplier={1.2}
          className="text-center"
          style={{ fontSize: 10, lineHeight: 13, letterSpacing: 0 }}
        >
          {city?.hasApproximateOutlines ? `${t('approximateOutlines')}\n${credits}` : credits}
        </Text>
      </View>
    </View>
  );
}
