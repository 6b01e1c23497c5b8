import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import type { ListingPhoto } from '@/api';
import { FullScreenModal, IconButton, ZoomableView } from '@/ui';

import { PhotoBadge } from './badges';
import { ListingImage } from './ListingImage';
import { PhotoPager } from './PhotoPager';

interface PhotoViewerProps {
  title: string;
  photos: ListingPhoto[];
  initialIndex: number;
  onClose: () => void;
}

export function PhotoViewer({
  title,
  photos,
  initialIndex,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const { width, height } = useWindowDimensions();
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);
  const position = t('gallery.position', { number: currentIndex + 1, total: photos.length });

  return (
    <FullScreenModal label={title} onClose={onClose}>
      <StatusBar style="light" />
      {/* The screen's own top inset is 0 under the offline strip, which this modal covers. */}
      <SafeAreaProvider>
        <View className="flex-1 bg-black">
          <PhotoPager
            photos={photos}
            width={width}
            height={height}
            initialIndex={initialIndex}
            scrollEnabled={!isZoomed}
            onIndexChange={setCurrentIndex}
            renderPhoto={(photo) => (
              <ZoomableView
                width={width}
                height={height}
                isZoomed={isZoomed}
                onZoomChange={setIsZoomed}
              >
                <ListingImage photo={photo} size="full" contentFit="contain" />
              </ZoomableView>
            )}
          />
          <View className="absolute inset-x-0 top-0">
            <SafeAreaView edges={['top', 'left', 'right']}>
              <View className="flex-row items-center justify-between py-1.5 pl-3 pr-4">
                <IconButton
                  icon="close"
                  variant="onPhoto"
                  label={t('common:close')}
                  onPress={onClose}
                />
                <PhotoBadge icon="images-outline" label={photos.length > 1 ? position : title} />
              </View>
            </SafeAreaView>
          </View>
        </View>
      </SafeAreaProvider>
    </FullScreenModal>
  );
}
