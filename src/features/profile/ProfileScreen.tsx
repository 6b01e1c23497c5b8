import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Page, Row, RowGroup } from '@/ui';

import { AccountCard } from './AccountCard';
import { PreferencesGroup } from './PreferencesGroup';
import { SignOutRow } from './SignOutRow';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'legal']);
  return (
    <Page title={t('title')}>
      <AccountCard />
      <PreferencesGroup />
      <RowGroup title={t('about')}>
        <Row
          icon="document-text-outline"
          label={t('legal:terms.title')}
          onPress={() => router.navigate('/legal/terms')}
        />
        <Row
          icon="shield-checkmark-outline"
          label={t('legal:privacy.title')}
          onPress={() => router.navigate('/legal/privacy')}
        />
      </RowGroup>
      <RowGroup className="mt-2">
        <SignOutRow />
      </RowGroup>
    </Page>
  );
}
