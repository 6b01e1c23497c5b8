import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ScreenPoint } from '@/features/map';
import { useServices } from '@/platform';

import { DrawingOverlay } from './DrawingOverlay';
import { MapMessage } from './MapMessage';
import { enclosesArea } from './stroke';

interface AreaDrawingProps {
  /** The distance from the top of the map to the instructions. */
  top: number;
  onDraw: (stroke: ScreenPoint[]) => void;
  onCancel: () => void;
}

/** The drawing mode of the map. It asks again until a stroke encloses an area. */
export function AreaDrawing({ top, onDraw, onCancel }: AreaDrawingProps): ReactElement {
  const { t } = useTranslation('map');
  const { haptics } = useServices();
  const [wasRejected, setWasRejected] = useState(false);

  function handleStrokeEnd(stroke: ScreenPoint[]): void {
    if (enclosesArea(stroke)) {
      haptics.playSuccess();
      onDraw(stroke);
    } else {
      setWasRejected(true);
    }
  }

  return (
    <>
      <DrawingOverlay onStrokeEnd={handleStrokeEnd} onCancel={onCancel} />
      <View className="absolute inset-x-0" style={{ top }}>
        <MapMessage
          icon={wasRejected ? 'refresh' : 'pencil'}
          message={t(wasRejected ? 'drawing.drawAgain' : 'drawing.instructions')}
          action={{ label: t('drawing.cancel'), onPress: onCancel }}
        />
      </View>
    </>
  );
}
