import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapButton } from './MapButton';
import { PriceLegend } from './PriceLegend';

interface MapToolbarProps {
  top: number;
  thresholds: readonly number[];
  hasDrawnArea: boolean;
  onStartDrawing: () => void;
  onClearArea: () => void;
}

export function MapToolbar({
  top,
  thresholds,
  hasDrawnArea,
  onStartDrawing,
  onClearArea,
}: MapToolbarProps): ReactElement {
  const { t } = useTranslation('map');
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-4 flex-row flex-wrap items-start gap-2"
      style={{ top }}
    >
      {thresholds.length > 0 && <PriceLegend thresholds={thresholds} />}
      <View pointerEvents="box-none" className="ml-auto items-end gap-2">
        {hasDrawnArea && (
          <MapButton icon="close" label={t('drawing.clear')} onPress={onClearArea} />
        )}
        <MapButton
          icon="pencil"
          label={t(hasDrawnArea ? 'drawing.redraw' : 'drawing.start')}
          onPress={onStartDrawing}
        />
      </View>
    </View>
  );
}
