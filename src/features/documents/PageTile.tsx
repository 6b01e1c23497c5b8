import { Image } from 'expo-image';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toDataUri } from '@/offline';
import type { FileContent } from '@/platform';
import { IconButton, Text } from '@/ui';

interface PageTileProps {
  photo: FileContent;
  index: number;
  isLast: boolean;
  onMove: (targetIndex: number) => void;
  onRemove: () => void;
}

export function PageTile({ photo, index, isLast, onMove, onRemove }: PageTileProps): ReactElement {
  const { t } = useTranslation('documents');
  const source = useMemo(() => ({ uri: toDataUri(photo) }), [photo]);
  const pageNumber = index + 1;

  return (
    <View className="w-32">
      <View className="h-44 overflow-hidden rounded-control border border-border-strong bg-inset">
        <Image
          accessible
          accessibilityLabel={t('pages.page', { pageNumber })}
          source={source}
          cachePolicy="none"
          contentFit="contain"
          style={{ flex: 1 }}
        />
        <View className="absolute right-0 top-0">
          <IconButton
            icon="close"
            variant="onPhoto"
            label={t('pages.remove', { pageNumber })}
            onPress={onRemove}
          />
        </View>
      </View>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="arrow-back"
          label={t('pages.moveEarlier', { pageNumber })}
          disabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <Text aria-hidden tabular variant="label" weight="semibold">
          {pageNumber}
        </Text>
        <IconButton
          icon="arrow-forward"
          label={t('pages.moveLater', { pageNumber })}
          disabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
    </View>
  );
}
