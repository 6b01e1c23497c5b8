import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ListingPhoto } from '@/api';
import { useServices } from '@/platform';
import { motion } from '@/theme';
import { Icon } from '@/ui';
import { CoverPlaceholder } from '@/ui/illustrations';

import type { Listing } from './listing';

interface ListingImageProps {
  photo: ListingPhoto;
  size?: 'thumbnail' | 'full';
  contentFit?: ImageContentFit;
}

/** Fills its parent. The thumbnail stands in for a full-size photo until that has loaded. */
export function ListingImage({
  photo,
  size = 'thumbnail',
  contentFit = 'cover',
}: ListingImageProps): ReactElement {
  const { apiUrl } = useServices();
  const thumbnail = { uri: apiUrl + photo.thumbnailUrl };
  return (
    <Image
      accessibilityLabel=""
      source={size === 'full' ? { uri: apiUrl + photo.url } : thumbnail}
      placeholder={size === 'full' ? thumbnail : undefined}
      contentFit={contentFit}
      placeholderContentFit={contentFit}
      recyclingKey={photo.id}
      cachePolicy="memory-disk"
      transition={motion.duration.fast}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent with the first photo, or with a drawing when there is none. */
export function ListingCover({
  listing,
}: {
  listing: Pick<Listing, 'id' | 'coverPhoto'>;
}): ReactElement {
  return (
    <View className="absolute inset-0 items-center justify-center bg-track">
      {listing.coverPhoto ? (
        <>
          {/* Visible until the photo loads, and offline if it is not cached. */}
          <Icon name="image-outline" size={32} color="outline" />
          <ListingImage photo={listing.coverPhoto} />
        </>
      ) : (
        <CoverPlaceholder seed={listing.id} />
      )}
    </View>
  );
}
