import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import type { ListingPhoto } from '@/api';

interface PhotoPagerProps {
  photos: ListingPhoto[];
  width: number;
  height: number;
  initialIndex?: number;
  scrollEnabled?: boolean;
  onIndexChange: (index: number) => void;
  renderPhoto: (photo: ListingPhoto, index: number) => ReactElement;
}

export function PhotoPager({
  photos,
  width,
  height,
  initialIndex,
  scrollEnabled,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps): ReactElement {
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      horizontal
      pagingEnabled
      data={photos}
      scrollEnabled={scrollEnabled}
      showsHorizontalScrollIndicator={false}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      getItemLayout={(_photos, index) => ({ index, length: width, offset: width * index })}
      scrollEventThrottle={32}
      onScroll={({ nativeEvent }) =>
        onIndexChange(clamp(Math.round(nativeEvent.contentOffset.x / width), 0, photos.length - 1))
      }
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>{renderPhoto(item, index)}</View>
      )}
    />
  );
}
