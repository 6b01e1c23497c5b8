import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { motion } from '@/theme';
import { CoverPlaceholder } from '@/ui/illustrations';

export interface CoverImageProps {
  /** Selects the placeholder's colours. */
  seed: string;
  /** Undefined while an existing photo loads. */
  uri: string | undefined;
  hasPhoto: boolean;
}

/** Fills its parent with the cover photo, or with a drawing when there is none. */
export function CoverImage({ seed, uri, hasPhoto }: CoverImageProps): ReactElement {
  const { t } = useTranslation('homes');
  return (
    <View className="absolute inset-0 bg-track">
      {!hasPhoto && <CoverPlaceholder seed={seed} />}
      {hasPhoto && uri !== undefined && (
        <Image
          source={{ uri }}
          accessibilityLabel={t('cover.title')}
          // expo-image's disk cache is unencrypted and outlives sign-out.
          cachePolicy="memory"
          transition={motion.duration.fast}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
