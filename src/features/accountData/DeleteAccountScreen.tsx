import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetWalletQuery } from '@/api';
import { useHomes } from '@/features/homes';
import { useIsOnline } from '@/offline';
import { ActionBar, Button, Notice, Page, Row, RowGroup } from '@/ui';

import { DeleteAccountSheet } from './DeleteAccountSheet';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const isOnline = useIsOnline();
  const homeCount = useHomes().records?.length;
  const coinCount = useGetWalletQuery().data?.balance;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const losses = [
    { key: 'homes', icon: 'home-outline', count: homeCount },
    { key: 'documents', icon: 'document-lock-outline', count: undefined },
    { key: 'market', icon: 'pricetag-outline', count: undefined },
    { key: 'chats', icon: 'chatbubbles-outline', count: undefined },
    { key: 'coins', icon: 'wallet-outline', count: coinCount },
  ] as const;

  return (
    <Page
      title={t('deletion.title')}
      parentHref="/profile"
      footer={
        <ActionBar caption={t(isOnline ? 'deletion.caption' : 'offline')}>
          <Button
            variant="danger"
            label={t('deletion.action')}
            className="flex-1"
            disabled={!isOnline}
            onPress={() => setIsSheetVisible(true)}
          />
        </ActionBar>
      }
    >
      <Notice
        tone="accent"
        icon="download-outline"
        message={t('deletion.exportHint')}
        action={{ label: t('export.title'), onPress: () => router.navigate('/account/export') }}
      />
      <RowGroup title={t('deletion.lossesTitle')} footnote={t('deletion.retainedData')}>
        {losses.map(({ key, icon, count }) => (
          <Row
            key={key}
            icon={icon}
            tone="danger"
            label={t(`deletion.losses.${key}.label`)}
            detail={t(`deletion.losses.${key}.detail`)}
            value={count?.toString()}
          />
        ))}
      </RowGroup>
      <DeleteAccountSheet visible={isSheetVisible} onCancel={() => setIsSheetVisible(false)} />
    </Page>
  );
}
