import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import { useServices, type FileContent } from '@/platform';
import { useTheme } from '@/theme';
import { Icon, Notice, Text, Touchable } from '@/ui';

/** The server's limit. */
const MAX_FILE_MEBIBYTES = 15;

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'images' },
  { source: 'pdf', icon: 'document-text' },
] as const;

type FileSource = (typeof SOURCES)[number]['source'];
type PickStatus = 'picked' | 'cancelled' | 'denied' | 'tooLarge' | 'failed';

export function BillFilePicker({ onPick }: { onPick: (file: FileContent) => void }): ReactElement {
  const { t } = useTranslation(['billScan', 'common']);
  const { colors } = useTheme();
  const { pdfPicker, photoPicker } = useServices();
  const [openSource, setOpenSource] = useState<FileSource | null>(null);
  const [status, setStatus] = useState<PickStatus | null>(null);

  async function pickFile(source: FileSource): Promise<void> {
    setOpenSource(source);
    try {
      const result = await (source === 'pdf'
        ? pdfPicker.pickPdf(MAX_FILE_MEBIBYTES * 2 ** 20)
        : photoPicker.pickPhoto(source));
      setStatus(result.status);
      if (result.status === 'picked') onPick('photo' in result ? result.photo : result.file);
    } catch {
      setStatus('failed');
    }
    setOpenSource(null);
  }

  function renderGuidance(): ReactElement {
    if (status === 'denied') {
      return (
        <Notice
          tone="warning"
          message={t('picker.denied')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      );
    }
    if (status === 'tooLarge' || status === 'failed') {
      return (
        <Notice tone="danger" message={t(`picker.${status}`, { limit: MAX_FILE_MEBIBYTES })} />
      );
    }
    return <Notice icon="bulb-outline" message={t('picker.advice')} />;
  }

  return (
    <>
      {renderGuidance()}
      <View className="flex-row gap-2.5">
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-label={t(`picker.${source}`)}
            aria-busy={source === openSource}
            disabled={openSource !== null}
            onPress={() => void pickFile(source)}
            className="flex-1 items-center gap-1 rounded-control bg-accent-fill px-1 py-3"
          >
            <View className="h-7 justify-center">
              {source === openSource ? (
                <ActivityIndicator aria-hidden color={colors.white} />
              ) : (
                <Icon name={icon} size={24} color="white" />
              )}
            </View>
            <Text variant="label" weight="semibold" color="white" className="text-center">
              {t(`picker.${source}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}
