import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Linking, View } from 'react-native';

import type { FileContent } from '@/platform';
import { useTheme } from '@/theme';
import { Button, Icon, Notice, Text, Touchable } from '@/ui';

import { ScannedPages } from './ScannedPages';
import { MAX_FILE_MEBIBYTES, MAX_PAGE_COUNT, type BillFile, type PickAction } from './useBillFile';

const SOURCES = [
  { source: 'camera', icon: 'camera' },
  { source: 'gallery', icon: 'images' },
  { source: 'pdf', icon: 'document-text' },
] as const;

interface BillFilePickerProps {
  billFile: BillFile;
  onPick: (file: FileContent) => void;
}

export function BillFilePicker({ billFile, onPick }: BillFilePickerProps): ReactElement {
  const { t } = useTranslation(['billScan', 'common']);
  const { colors } = useTheme();
  const { pages, activeAction, pickError, runAction, removePage } = billFile;
  const isBusy = activeAction !== null;

  async function pickFile(action: PickAction): Promise<void> {
    const file = await runAction(action);
    if (file) onPick(file);
  }

  function renderGuidance(): ReactElement {
    const limits = { limit: MAX_FILE_MEBIBYTES, pageLimit: MAX_PAGE_COUNT };
    if (pickError === 'denied') {
      return (
        <Notice
          tone="warning"
          message={t('picker.denied')}
          action={{ label: t('common:openSettings'), onPress: () => void Linking.openSettings() }}
        />
      );
    }
    if (pickError) {
      const tone = pickError === 'tooManyPages' ? 'warning' : 'danger';
      return <Notice tone={tone} message={t(`picker.${pickError}`, limits)} />;
    }
    const advice = pages.length > 0 ? t('pages.advice', limits) : t('picker.advice');
    return <Notice icon="bulb-outline" message={advice} />;
  }

  if (pages.length > 0) {
    return (
      <>
        <ScannedPages pages={pages} disabled={isBusy} onRemove={removePage} />
        {renderGuidance()}
        {pages.length < MAX_PAGE_COUNT && (
          <Button
            variant="tinted"
            icon="add"
            label={t('pages.add')}
            loading={activeAction === 'camera'}
            disabled={isBusy}
            onPress={() => void pickFile('camera')}
          />
        )}
        <Button
          label={t('pages.submit')}
          loading={activeAction === 'submitPages'}
          disabled={isBusy}
          onPress={() => void pickFile('submitPages')}
        />
      </>
    );
  }
  return (
    <>
      {renderGuidance()}
      <View className="flex-row gap-2.5">
        {SOURCES.map(({ source, icon }) => (
          <Touchable
            key={source}
            aria-label={t(`picker.${source}`)}
            aria-busy={source === activeAction}
            disabled={isBusy}
            onPress={() => void pickFile(source)}
            className="flex-1 items-center gap-1 rounded-control bg-accent-fill px-1 py-3"
          >
            <View className="h-7 justify-center">
              {source === activeAction ? (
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
