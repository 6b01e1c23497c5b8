import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import { useServices, type FileContent, type PhotoSource } from '@/platform';
import { Button, Notice } from '@/ui';

interface AddPhotoButtonsProps {
  limit: number;
  onPick: (photos: FileContent[]) => void;
}

export function AddPhotoButtons({ limit, onPick }: AddPhotoButtonsProps): ReactElement {
  const { t } = useTranslation(['selling', 'homes', 'common']);
  const { photoPicker } = useServices();
  const [status, setStatus] = useState<PhotoSource | 'idle' | 'denied' | 'failed'>('idle');

  async function pickPhotos(source: PhotoSource): Promise<void> {
    setStatus(source);
    try {
      if (source === 'gallery') {
        onPick(await photoPicker.pickPhotos(limit));
        setStatus('idle');
      } else {
        const result = await photoPicker.pickPhoto(source);
        if (result.status === 'picked') onPick([result.photo]);
        setStatus(result.status === 'denied' ? 'denied' : 'idle');
      }
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="tinted"
          size="medium"
          icon="images-outline"
          label={t('photos.add')}
          loading={status === 'gallery'}
          disabled={status === 'camera'}
          onPress={() => pickPhotos('gallery')}
        />
        <Button
          className="grow"
          variant="secondary"
          size="medium"
          icon="camera-outline"
          label={t('photos.camera')}
          loading={status === 'camera'}
          disabled={status === 'gallery'}
          onPress={() => pickPhotos('camera')}
        />
      </View>
      {status === 'denied' && (
        <Notice
          tone="warning"
          title={t('homes:photoSource.deniedTitle')}
          message={t('homes:photoSource.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {status === 'failed' && <Notice tone="danger" message={t('homes:photoSource.failed')} />}
    </>
  );
}
