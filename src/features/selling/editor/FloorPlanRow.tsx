import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SellerListing } from '@/api';
import { PhotoSourceSheet } from '@/features/homes';
import { ListingImage } from '@/features/listings';
import { useOnlineAction } from '@/offline';
import { Row, RowGroup } from '@/ui';

import { useListingActions } from '../useListingActions';
import { UploadTile } from './UploadTile';
import type { Uploads } from './useUploads';

export function FloorPlanRow({
  listing,
  uploads,
}: {
  listing: SellerListing;
  uploads: Uploads;
}): ReactElement {
  const { t } = useTranslation('selling');
  const { removeFloorPlan } = useListingActions();
  const { runAction } = useOnlineAction(t('offline'));
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { floorPlan } = listing;
  const upload = uploads.items.find(({ kind }) => kind === 'floorPlan');
  const image = upload ? (
    <UploadTile upload={upload} onRemove={() => uploads.removeUpload(upload.id)} />
  ) : (
    floorPlan && <ListingImage photo={floorPlan} />
  );

  return (
    <>
      <RowGroup>
        <Row
          icon="grid-outline"
          label={t(image ? 'floorPlan.title' : 'floorPlan.add')}
          detail={t(floorPlan ? 'floorPlan.change' : 'floorPlan.hint')}
          trailing={
            image && (
              <View className="h-16 w-20 overflow-hidden rounded-control bg-track">{image}</View>
            )
          }
          onPress={upload ? undefined : () => setIsSheetVisible(true)}
        />
      </RowGroup>
      <PhotoSourceSheet
        visible={isSheetVisible}
        title={t('floorPlan.title')}
        subtitle={t('floorPlan.hint')}
        onPick={(file) => uploads.addFiles('floorPlan', [file])}
        onRemove={floorPlan ? () => runAction(() => removeFloorPlan(listing.id)) : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
