import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useServices, type FileContent, type PhotoSource } from '@/platform';
import { BottomSheet, Notice, Row, RowGroup } from '@/ui';

/** A handler that rejects leaves the sheet open with an error. */
export interface PhotoHandlers {
  onPick: (photo: FileContent) => unknown;
  onRemove?: () => unknown;
}

interface PhotoSourceSheetProps extends PhotoHandlers {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
}

type SheetStatus = 'idle' | 'picking' | 'denied' | 'pickFailed' | 'saveFailed';

export function PhotoSourceSheet({
  onPick,
  onRemove,
  onClose,
  ...sheetProps
}: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation(['homes', 'common']);
  const { photoPicker } = useServices();
  const [status, setStatus] = useState<SheetStatus>('idle');
  const isPicking = status === 'picking';

  function closeSheet(): void {
    setStatus('idle');
    onClose();
  }

  async function saveChange(applyChange: () => unknown): Promise<void> {
    try {
      await applyChange();
      closeSheet();
    } catch {
      setStatus('saveFailed');
    }
  }

  async function pickPhoto(source: PhotoSource): Promise<void> {
    setStatus('picking');
    try {
      const result = await photoPicker.pickPhoto(source);
      if (result.status === 'picked') await saveChange(() => onPick(result.photo));
      else setStatus(result.status === 'denied' ? 'denied' : 'idle');
    } catch {
      setStatus('pickFailed');
    }
  }

  return (
    <BottomSheet onClose={closeSheet} {...sheetProps}>
      {status === 'denied' && (
        <Notice
          tone="warning"
          title={t('photoSource.deniedTitle')}
          message={t('photoSource.deniedMessage')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {status === 'pickFailed' && <Notice tone="danger" message={t('photoSource.failed')} />}
      {status === 'saveFailed' && <Notice tone="danger" message={t('cover.saveFailed')} />}
      <RowGroup variant="plain">
        <Row
          icon="camera-outline"
          label={t('photoSource.camera')}
          disabled={isPicking}
          onPress={() => void pickPhoto('camera')}
        />
        <Row
          icon="images-outline"
          label={t('photoSource.gallery')}
          disabled={isPicking}
          onPress={() => void pickPhoto('gallery')}
        />
        {onRemove && (
          <Row
            destructive
            icon="trash-outline"
            label={t('photoSource.remove')}
            disabled={isPicking}
            onPress={() => void saveChange(onRemove)}
          />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
