import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, EmptyView, Page } from '@/ui';

import { ResetVaultRow } from './ResetVaultRow';

/** A locked vault with no recovery code: only the phone that created the key holds it. */
export function OtherPhonePage(): ReactElement {
  const { t } = useTranslation('vault');
  return (
    <Page title={t('title')} parentHref="/profile">
      <Card>
        <EmptyView scene="vault" title={t('otherPhone.title')} message={t('otherPhone.message')} />
      </Card>
      <ResetVaultRow footnote={t('otherPhone.resetFootnote')} />
    </Page>
  );
}
