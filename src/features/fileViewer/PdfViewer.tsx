import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useServices } from '@/platform';
import { useTheme } from '@/theme';
import { Text } from '@/ui';

import type { ViewerProps } from './viewerProps';

export function PdfViewer({ file, title, onError }: ViewerProps): ReactElement {
  const { t } = useTranslation('documents');
  const { colors } = useTheme();
  const { PdfView } = useServices();
  const [position, setPosition] = useState({ pageNumber: 1, pageCount: 1 });

  return (
    <View role="document" aria-label={title} className="flex-1">
      <PdfView
        file={file}
        backgroundColor={colors.page}
        onPageChange={(pageIndex, pageCount) =>
          setPosition({ pageNumber: pageIndex + 1, pageCount })
        }
        onError={onError}
      />
      {position.pageCount > 1 && (
        <View className="absolute left-4 top-3 rounded-full bg-black/70 px-3 py-1">
          <Text tabular variant="caption" weight="semibold" color="white">
            {t('viewer.position', position)}
          </Text>
        </View>
      )}
    </View>
  );
}
