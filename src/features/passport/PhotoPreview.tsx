import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { FileContent } from '@/platform';

/** Fills its parent without cropping. It is never cached, because the disk cache is unencrypted. */
export function PhotoPreview({
  photo,
  label,
}: {
  photo: FileContent;
  label: string;
}): ReactElement {
  return (
    <Image
      accessibilityLabel={label}
      source={{ uri: `data:${photo.mimeType};base64,${photo.base64}` }}
      cachePolicy="none"
      contentFit="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
