import compact from 'lodash/compact';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Touchable } from '@/ui';

import { PhotoBadge } from './badges';
import type { Listing, ListingDetail } from './listing';
import { ListingCover, ListingImage } from './ListingImage';
import { PhotoPager } from './PhotoPager';
import { PhotoViewer } from './PhotoViewer';

export const GALLERY_HEIGHT = 320;

type ViewerContent = Omit<ComponentProps<typeof PhotoViewer>, 'onClose'>;

interface ListingGalleryProps {
  /** A card has only its cover photo. */
  listing: Listing & Partial<Pick<ListingDetail, 'photos' | 'floorPlan'>>;
}

export function ListingGallery({ listing }: ListingGalleryProps): ReactElement {
  const { t } = useTranslation('listing');
  const [width, setWidth] = useState(useWindowDimensions().width);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [viewerContent, setViewerContent] = useState<ViewerContent | null>(null);
  const { photos = compact([listing.coverPhoto]), floorPlan, photoCount } = listing;

  function openPhoto(initialIndex: number): void {
    setViewerContent({ title: t('gallery.photos'), photos, initialIndex });
  }

  return (
    <View
      className="bg-track"
      style={{ height: GALLERY_HEIGHT }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      {photos.length === 0 ? (
        <ListingCover listing={listing} />
      ) : (
        <>
          <PhotoPager
            photos={photos}
            width={width}
            height={GALLERY_HEIGHT}
            onIndexChange={setCurrentIndex}
            renderPhoto={(photo, index) => (
              <Touchable
                feedback="row"
                aria-label={t('gallery.position', { number: index + 1, total: photoCount })}
                onPress={() => openPhoto(index)}
                className="flex-1"
              >
                <ListingImage photo={photo} size="full" />
              </Touchable>
            )}
          />
          <Touchable
            aria-label={t('gallery.showAll')}
            onPress={() => openPhoto(currentIndex)}
            className="absolute bottom-6 right-4 min-h-11 justify-center"
          >
            <PhotoBadge icon="images-outline" label={`${currentIndex + 1} / ${photoCount}`} />
          </Touchable>
        </>
      )}
      {floorPlan && (
        <Touchable
          aria-label={t('gallery.floorPlan')}
          onPress={() =>
            setViewerContent({
              title: t('gallery.floorPlan'),
              photos: [floorPlan],
              initialIndex: 0,
            })
          }
          className="absolute bottom-6 left-4 min-h-11 justify-center"
        >
          <PhotoBadge icon="grid-outline" label={t('gallery.floorPlan')} />
        </Touchable>
      )}
      {viewerContent && <PhotoViewer {...viewerContent} onClose={() => setViewerContent(null)} />}
    </View>
  );
}
