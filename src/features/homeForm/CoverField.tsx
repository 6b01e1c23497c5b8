import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { CoverPicker } from '@/features/homes';
import { useImageUri } from '@/offline';

import type { HomeControlProps } from './schema';

interface CoverFieldProps extends HomeControlProps {
  homeId: string;
  storedPhotoUrl: string | null;
}

export function CoverField({ control, homeId, storedPhotoUrl }: CoverFieldProps): ReactElement {
  const {
    field: { value: cover, onChange },
  } = useController({ control, name: 'cover' });
  const storedUri = useImageUri(storedPhotoUrl);
  const hasStoredPhoto = storedPhotoUrl !== null;
  const isPicked = typeof cover === 'object';

  return (
    <CoverPicker
      seed={homeId}
      uri={isPicked ? `data:${cover.mimeType};base64,${cover.base64}` : storedUri}
      hasPhoto={isPicked || (cover === 'keep' && hasStoredPhoto)}
      onPick={onChange}
      onRemove={() => onChange(hasStoredPhoto ? 'remove' : 'keep')}
    />
  );
}
