import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

interface MetricTileProps {
  label: string;
  value: string;
  detail?: string;
  /** A translucent, non-interactive tile for a `GradientPanel`. */
  onBrand?: boolean;
  onPress?: () => void;
}

/** Takes an equal share of its parent row. */
export function MetricTile({
  label,
  value,
  detail,
  onBrand = false,
  onPress,
}: MetricTileProps): ReactElement {
  const labelColor = onBrand ? 'onBrandMuted' : 'muted';
  const content = (
    <>
      <Text variant="footnote" color={labelColor}>
        {label}
      </Text>
      <Text
        adjustsFontSizeToFit
        numberOfLines={1}
        variant={onBrand ? 'heading' : 'title'}
        color={onBrand ? 'white' : 'foreground'}
      >
        {value}
      </Text>
      {detail ? (
        <Text variant="caption" color={labelColor}>
          {detail}
        </Text>
      ) : null}
    </>
  );

  return onBrand ? (
    <View accessible className="flex-1 gap-0.5 rounded-control bg-white/10 px-3 py-2.5">
      {content}
    </View>
  ) : (
    <Card accessible onPress={onPress} className="flex-1 gap-0.5">
      {content}
    </Card>
  );
}
