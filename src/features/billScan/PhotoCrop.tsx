import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { SourceBox } from '@/api';

import { computeCropLayout } from './cropLayout';

const FRAME_HEIGHT = 64;
const A4_ASPECT_RATIO = Math.SQRT1_2;

interface PhotoCropProps {
  uri: string;
  box: SourceBox;
  label: string;
}

/** The strip of the photo around `box`, which is outlined. */
export function PhotoCrop({ uri, box, label }: PhotoCropProps): ReactElement {
  const [frameWidth, setFrameWidth] = useState(0);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  const frame = { width: frameWidth, height: FRAME_HEIGHT };
  const { photo, highlight } = computeCropLayout(box, aspectRatio, frame);

  return (
    <View
      className="overflow-hidden border-b border-border bg-inset"
      style={{ height: FRAME_HEIGHT }}
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
    >
      <Image
        source={{ uri }}
        accessibilityLabel={label}
        // expo-image's disk cache is unencrypted and outlives sign-out.
        cachePolicy="memory"
        style={{ position: 'absolute', ...photo }}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      />
      <View className="absolute" style={highlight}>
        <View className="absolute -inset-1 rounded-sm border-2 border-accent-fill" />
      </View>
    </View>
  );
}
