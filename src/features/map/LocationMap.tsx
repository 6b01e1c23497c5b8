import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { LngLat } from '@/platform';
import { useTheme } from '@/theme';

import { CityMap } from './CityMap';
import { LocationPin } from './LocationPin';
import { getMetresPerPoint } from './projection';

const ZOOM = 14;
/** Covers the whole 200 m cell whose centre is the public point of a listing. */
const APPROXIMATE_RADIUS_METRES = 170;

interface LocationMapProps {
  cityId: string;
  latitude: number;
  longitude: number;
  /** Shows a pin when true, and otherwise a circle around the point. */
  isExact: boolean;
}

function ApproximateArea({ latitude }: { latitude: number }): ReactElement {
  const { colors } = useTheme();
  const radius = APPROXIMATE_RADIUS_METRES / getMetresPerPoint(latitude, ZOOM);
  return (
    <Svg aria-hidden width={2 * radius} height={2 * radius}>
      <Circle
        cx={radius}
        cy={radius}
        r={radius - 1}
        fill={colors.accentGraphic}
        fillOpacity={0.2}
        stroke={colors.accentGraphic}
        strokeWidth={2}
      />
    </Svg>
  );
}

/** A small, non-interactive map of one location. */
export function LocationMap({
  cityId,
  latitude,
  longitude,
  isExact,
}: LocationMapProps): ReactElement {
  const { t } = useTranslation('map');
  const position: LngLat = [longitude, latitude];
  const content = isExact ? <LocationPin /> : <ApproximateArea latitude={latitude} />;

  return (
    <View className="h-[180px] overflow-hidden rounded-control">
      <CityMap
        key={position.join()}
        cityId={cityId}
        label={t(isExact ? 'exactLocation' : 'approximateLocation')}
        isInteractive={false}
        initialView={{ center: position, zoom: ZOOM }}
        markers={[{ id: 'location', position, content }]}
      />
    </View>
  );
}
