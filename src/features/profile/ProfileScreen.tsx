import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountDataGroup } from '@/features/accountData';
import { WalletRow } from '@/features/coins';
import { Page, RowGroup, Text } from '@/ui';

import { AboutGroup } from './AboutGroup';
import { AccountSection } from './AccountSection';
import { PreferencesGroup } from './PreferencesGroup';
import { SecurityGroup } from './SecurityGroup';
import { SignOutRow } from './SignOutRow';
import appConfig from '../../../app.json';

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation('profile');
  return (
    <Page title={t('title')}>
      <AccountSection />
      <RowGroup title={t('coins')}>
        <WalletRow />
      </RowGroup>
      <SecurityGroup />
      <PreferencesGroup />
      <AccountDataGroup />
      <AboutGroup />
      <RowGroup className="mt-2">
        <SignOutRow />
      </RowGroup>
      <Text selectable variant="footnote" color="muted" className="pt-1 text-center">
        {t('version', { version: appConfig.expo.version })}
      </Text>
    </Page>
  );
}
