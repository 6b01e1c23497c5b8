import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar, Button, Card, EmptyView, Page, Row, RowGroup, useGoBack } from '@/ui';

import { formatKeyFingerprint } from './crypto/keys';
import { RecoveryCodeSetup } from './RecoveryCodeSetup';
import { useVaultState } from './useVaultState';
import { VaultSetup } from './VaultSetup';

/** Describes a ready vault, and replaces its recovery code. */
export function RecoveryCodeScreen(): ReactElement {
  const { t } = useTranslation('vault');
  const goBack = useGoBack('/profile');
  const { status, publicKey } = useVaultState();
  const [isReplacing, setIsReplacing] = useState(false);

  if (status !== 'ready' || !publicKey) return <VaultSetup />;
  if (isReplacing) return <RecoveryCodeSetup onSaved={goBack} />;

  const footer = (
    <ActionBar caption={t('active.caption')}>
      <Button className="flex-1" label={t('active.replace')} onPress={() => setIsReplacing(true)} />
    </ActionBar>
  );

  return (
    <Page title={t('recoveryCode')} parentHref="/profile" footer={footer}>
      <Card>
        <EmptyView
          icon="shield-checkmark"
          tone="success"
          title={t('active.title')}
          message={t('active.message')}
        />
      </Card>
      <RowGroup footnote={t('active.fingerprintFootnote')}>
        <Row icon="eye-off-outline" label={t('active.hidden')} detail={t('active.hiddenDetail')} />
        <Row icon="eye-outline" label={t('active.visible')} detail={t('active.visibleDetail')} />
        <Row
          icon="finger-print"
          label={t('active.fingerprint')}
          detail={formatKeyFingerprint(publicKey)}
        />
      </RowGroup>
    </Page>
  );
}
