import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingPhoto, SellerListing } from '@/api';
import { useOnlineAction } from '@/offline';
import { BottomSheet, Row, RowGroup } from '@/ui';

import { useListingActions } from '../useListingActions';

interface PhotoActionsSheetProps {
  listing: SellerListing;
  photo: ListingPhoto;
  index: number;
  visible: boolean;
  onClose: () => void;
}

export function PhotoActionsSheet({
  listing,
  photo,
  index,
  visible,
  onClose,
}: PhotoActionsSheetProps): ReactElement {
  const { t } = useTranslation('selling');
  const { reorderPhotos, removePhoto } = useListingActions();
  const { runAction } = useOnlineAction(t('offline'));

  function movePhoto(targetIndex: number): void {
    const photos = listing.photos.filter(({ id }) => id !== photo.id);
    photos.splice(targetIndex, 0, photo);
    onClose();
    void runAction(() => reorderPhotos(listing, photos));
  }

  function deletePhoto(): void {
    onClose();
    void runAction(() => removePhoto(listing.id, photo.id));
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      title={t('photos.label', { position: index + 1 })}
    >
      <RowGroup variant="plain">
        {index > 0 && (
          <Row icon="star-outline" label={t('photos.makeCover')} onPress={() => movePhoto(0)} />
        )}
        {index > 1 && (
          <Row
            icon="arrow-back"
            label={t('photos.moveEarlier')}
            onPress={() => movePhoto(index - 1)}
          />
        )}
        {index < listing.photos.length - 1 && (
          <Row
            icon="arrow-forward"
            label={t('photos.moveLater')}
            onPress={() => movePhoto(index + 1)}
          />
        )}
        <Row destructive icon="trash-outline" label={t('photos.remove')} onPress={deletePhoto} />
      </RowGroup>
    </BottomSheet>
  );
}
