import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useErrorMessage, type ListingPhoto, type SellerListing } from '@/api';
import { ListingImage } from '@/features/listings';
import { Badge, Card, Notice, RetryNotice, Text, Touchable } from '@/ui';
import { SceneIllustration } from '@/ui/illustrations';

import { AddPhotoButtons } from './AddPhotoButtons';
import { FloorPlanRow } from './FloorPlanRow';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import { UploadTile } from './UploadTile';
import type { Uploads } from './useUploads';

const MAX_PHOTO_COUNT = 20;

function getCellClass(index: number): string {
  return index === 0 ? 'h-48 w-full p-1' : 'h-24 w-[33.33%] p-1';
}

function UploadNotice({ uploads }: { uploads: Uploads }): ReactElement {
  const { t } = useTranslation('selling');
  const getErrorMessage = useErrorMessage();
  const errors = uploads.items.flatMap(({ error }) => error ?? []);
  return errors.length > 0 ? (
    <RetryNotice
      tone="danger"
      title={t('photos.failed', { count: errors.length })}
      message={getErrorMessage(errors[0])}
      onRetry={uploads.retryFailed}
    />
  ) : (
    <Notice
      tone="accent"
      icon="cloud-upload"
      message={t('photos.progress', { count: uploads.items.length })}
    />
  );
}

export function PhotosStep({
  listing,
  uploads,
}: {
  listing: SellerListing;
  uploads: Uploads;
}): ReactElement {
  const { t } = useTranslation('selling');
  const [selection, setSelection] = useState<{
    photo: ListingPhoto;
    index: number;
    visible: boolean;
  }>();
  const photoUploads = uploads.items.filter(({ kind }) => kind === 'photo');
  const photoCount = listing.photos.length + photoUploads.length;

  return (
    <>
      {uploads.items.length > 0 && <UploadNotice uploads={uploads} />}
      <Card className="gap-3">
        {photoCount === 0 ? (
          <View className="min-h-44 items-center justify-center gap-3 rounded-control bg-inset p-4">
            <SceneIllustration scene="listing" />
            <Text variant="label" color="secondary" className="text-center">
              {t('photos.missing')}
            </Text>
          </View>
        ) : (
          <View className="-m-1 flex-row flex-wrap">
            {listing.photos.map((photo, index) => (
              <View key={photo.id} className={getCellClass(index)}>
                <Touchable
                  feedback="card"
                  aria-label={t('photos.label', { position: index + 1 })}
                  className="flex-1 overflow-hidden rounded-control bg-track p-2"
                  onPress={() => setSelection({ photo, index, visible: true })}
                >
                  <ListingImage photo={photo} />
                  {index === 0 && <Badge icon="star" label={t('photos.cover')} />}
                </Touchable>
              </View>
            ))}
            {photoUploads.map((upload, index) => (
              <View key={upload.id} className={getCellClass(listing.photos.length + index)}>
                <UploadTile upload={upload} onRemove={() => uploads.removeUpload(upload.id)} />
              </View>
            ))}
          </View>
        )}
        {photoCount < MAX_PHOTO_COUNT && (
          <AddPhotoButtons
            limit={MAX_PHOTO_COUNT - photoCount}
            onPick={(files) => uploads.addFiles('photo', files)}
          />
        )}
        <Text variant="caption" color="muted" className="-my-1 text-center">
          {t('photos.count', { photoCount, limit: MAX_PHOTO_COUNT })}
        </Text>
      </Card>
      <FloorPlanRow listing={listing} uploads={uploads} />
      {selection && (
        <PhotoActionsSheet
          listing={listing}
          {...selection}
          onClose={() => setSelection({ ...selection, visible: false })}
        />
      )}
    </>
  );
}
