import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { toDataUri } from '@/offline';
import { ZoomableView } from '@/ui';

import type { ViewerProps } from './viewerProps';

export function ImageViewer({ file, title, onError }: ViewerProps): ReactElement {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);

  return (
    <View className="flex-1" onLayout={(event) => setSize(event.nativeEvent.layout)}>
      <ZoomableView width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
        <Image
          accessible
          accessibilityLabel={title}
          source={{ uri: toDataUri(file) }}
          // The default policy would write the plaintext to the disk cache.
          cachePolicy="none"
          allowDownscaling={false}
          contentFit="contain"
          style={{ width, height }}
          onError={onError}
        />
      </ZoomableView>
    </View>
  );
}
