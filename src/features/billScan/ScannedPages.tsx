import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toDataUri } from '@/offline';
import type { FileContent } from '@/platform';
import { IconButton } from '@/ui';

interface ScannedPagesProps {
  pages: FileContent[];
  disabled: boolean;
  onRemove: (pageIndex: number) => void;
}

export function ScannedPages({ pages, disabled, onRemove }: ScannedPagesProps): ReactElement {
  const { t } = useTranslation('documents');
  return (
    <View className="flex-row justify-center gap-2.5">
      {pages.map((page, index) => (
        <View
          key={index}
          className="h-36 w-[31%] overflow-hidden rounded-control border border-border bg-inset"
        >
          <Image
            accessible
            accessibilityLabel={t('pages.page', { pageNumber: index + 1 })}
            source={{ uri: toDataUri(page) }}
            cachePolicy="none"
            contentFit="contain"
            style={{ flex: 1 }}
          />
          <IconButton
            icon="close"
            variant="onPhoto"
            label={t('pages.remove', { pageNumber: index + 1 })}
            disabled={disabled}
            onPress={() => onRemove(index)}
            className="absolute right-0 top-0"
          />
        </View>
      ))}
    </View>
  );
}
