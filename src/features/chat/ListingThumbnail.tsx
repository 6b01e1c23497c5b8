import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ChatResponse } from '@/api';
import { ListingCover } from '@/features/listings';
import { Icon } from '@/ui';

export function ListingThumbnail({ listing }: Pick<ChatResponse, 'listing'>): ReactElement {
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center overflow-hidden rounded-sm bg-track"
    >
      {listing && 'coverPhoto' in listing ? (
        <ListingCover listing={listing} />
      ) : (
        <Icon name="home-outline" size={20} color="secondary" />
      )}
    </View>
  );
}
