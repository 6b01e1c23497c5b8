import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/ui';

import { CoverImage, type CoverImageProps } from './CoverImage';
import { CoverPrompt } from './CoverPrompt';
import { PhotoSourceSheet, type PhotoHandlers } from './PhotoSourceSheet';

/** A cover that opens the camera-or-gallery sheet when pressed. */
export function CoverPicker({
  onPick,
  onRemove,
  ...imageProps
}: CoverImageProps & PhotoHandlers): ReactElement {
  const { t } = useTranslation('homes');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const label = t(imageProps.hasPhoto ? 'cover.change' : 'cover.add');

  return (
    <>
      <Touchable
        feedback="card"
        aria-label={label}
        onPress={() => setIsSheetVisible(true)}
        className="h-48 items-end justify-end overflow-hidden rounded-card p-3"
      >
        <CoverImage {...imageProps} />
        <CoverPrompt label={label} />
      </Touchable>
      <PhotoSourceSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('cover.title')}
        subtitle={t('cover.subtitle')}
        onPick={onPick}
        onRemove={imageProps.hasPhoto ? onRemove : undefined}
      />
    </>
  );
}
