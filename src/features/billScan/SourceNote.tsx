import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldSource } from '@/api';
import type { BillFieldName } from '@/features/bills';
import { Icon, Notice, Text } from '@/ui';

import { PhotoCrop } from './PhotoCrop';

interface SourceNoteProps {
  name: BillFieldName;
  /** Undefined for a field that was not read. */
  source: FieldSource | undefined;
  photoUri: string | null;
  isEmpty: boolean;
}

/** Shows where a field was read, or marks it until the user fills it in. */
export function SourceNote({
  name,
  source,
  photoUri,
  isEmpty,
}: SourceNoteProps): ReactElement | null {
  const { t } = useTranslation('billScan');
  if (!source) {
    return isEmpty ? (
      <Notice className="-mt-2 mb-6" tone="warning" message={t(`unread.${name}`)} />
    ) : null;
  }

  const { box, pageNumber, text } = source;
  return (
    <View
      accessible
      className="-mt-2 mb-6 overflow-hidden rounded-control border border-border bg-inset"
    >
      {photoUri ? <PhotoCrop uri={photoUri} box={box} label={t(`crop.${name}`)} /> : null}
      <View className="flex-row items-center gap-2 px-3 py-2">
        <Icon name="scan-outline" size={15} color="accent" />
        <Text variant="footnote" color="secondary" className="flex-1">
          {photoUri ? t('source.photo', { text }) : t('source.page', { pageNumber, text })}
        </Text>
      </View>
    </View>
  );
}
