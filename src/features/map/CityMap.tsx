import { Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices, type MapSurfaceProps } from '@/platform';
import { useTheme } from '@/theme';
import { Button, Icon, Text } from '@/ui';
import { SceneIllustration } from '@/ui/illustrations';

import { MapAttribution } from './MapAttribution';
import { getStyleUrl, MAX_ZOOM, MIN_ZOOM } from './mapStyle';

interface CityMapProps extends Omit<
  MapSurfaceProps,
  'label' | 'styleUrl' | 'minZoom' | 'maxZoom' | 'onLoadError'
> {
  cityId: string;
  /** The accessible name; "Map" by default. */
  label?: string;
  /** When false, touches pass through to the parent, such as a scroll view. */
  isInteractive?: boolean;
  /** The distance from the bottom edge to the attribution. */
  attributionOffset?: number;
}

/** Fills its parent with the map of a city in the current colour scheme. */
export function CityMap({
  cityId,
  label,
  isInteractive = true,
  attributionOffset = 6,
  ...surfaceProps
}: CityMapProps): ReactElement {
  const { t } = useTranslation('map');
  const { scheme } = useTheme();
  const { apiUrl, MapSurface } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <View className="flex-1 items-center justify-center gap-2 bg-inset px-4">
        {isInteractive ? (
          <SceneIllustration scene="map" />
        ) : (
          <Icon name="map-outline" size={28} color="muted" />
        )}
        <Text variant="label" color="secondary" className="text-center">
          {t('loadFailed')}
        </Text>
        <Button
          variant="tinted"
          size="small"
          label={t('retry')}
          onPress={() => setHasFailed(false)}
        />
      </View>
    );
  }

  return (
    <View className="flex-1 bg-inset" style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}>
      <Suspense>
        <MapSurface
          {...surfaceProps}
          label={label ?? t('label')}
          styleUrl={getStyleUrl(apiUrl, cityId, scheme)}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          onLoadError={() => setHasFailed(true)}
        />
      </Suspense>
      <MapAttribution cityId={cityId} bottom={attributionOffset} />
    </View>
  );
}
