import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { toDataUri } from '@/offline';
import { useTheme } from '@/theme';
import { Icon, IconButton } from '@/ui';

import type { Upload } from './useUploads';

/** Fills its parent with a dimmed photo that is being sent, or that failed and can be removed. */
export function UploadTile({
  upload,
  onRemove,
}: {
  upload: Upload;
  onRemove: () => void;
}): ReactElement {
  const { t } = useTranslation('selling');
  const { colors } = useTheme();
  return (
    <View className="flex-1 overflow-hidden rounded-control bg-track">
      <Image
        accessibilityLabel=""
        source={{ uri: toDataUri(upload.file) }}
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      <View className="flex-1 items-center justify-center bg-black/55">
        {upload.error ? (
          <>
            <Icon name="alert-circle" size={26} color="white" />
            <IconButton
              variant="onPhoto"
              icon="close"
              label={t('photos.remove')}
              className="absolute right-0 top-0"
              onPress={onRemove}
            />
          </>
        ) : (
          <ActivityIndicator aria-label={t('photos.uploading')} color={colors.white} />
        )}
      </View>
    </View>
  );
}
