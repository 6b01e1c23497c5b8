import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/offline';
import { useAppDispatch } from '@/store';
import { ActionBar, Button, Notice, Page, Row, RowGroup, Text, useShowToast } from '@/ui';

import { shareExport } from './shareExport';

const ARCHIVE_CONTENTS = [
  { key: 'records', icon: 'home-outline' },
  { key: 'activity', icon: 'chatbubbles-outline' },
  { key: 'photos', icon: 'images-outline' },
  { key: 'documents', icon: 'lock-closed-outline' },
] as const;

export function ExportScreen(): ReactElement {
  const { t } = useTranslation('account');
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const [isExporting, setIsExporting] = useState(false);

  function startExport(): void {
    setIsExporting(true);
    dispatch(shareExport())
      .catch(() => showToast({ tone: 'danger', message: t('export.failed') }))
      .finally(() => setIsExporting(false));
  }

  const onlineCaption = t(isExporting ? 'export.progress' : 'export.caption');
  return (
    <Page
      title={t('export.title')}
      parentHref="/profile"
      footer={
        <ActionBar caption={isOnline ? onlineCaption : t('offline')}>
          <Button
            icon="download-outline"
            label={t('export.action')}
            className="flex-1"
            loading={isExporting}
            disabled={!isOnline}
            onPress={startExport}
          />
        </ActionBar>
      }
    >
      <Text variant="callout" color="secondary" className="px-1">
        {t('export.summary')}
      </Text>
      <RowGroup title={t('export.contentsTitle')}>
        {ARCHIVE_CONTENTS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            label={t(`export.contents.${key}.label`)}
            detail={t(`export.contents.${key}.detail`)}
          />
        ))}
      </RowGroup>
      <Notice icon="shield-outline" message={t('export.privacy')} />
    </Page>
  );
}
