import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoinPill } from '@/features/coins';
import { Page } from '@/ui';

import { Catalogue } from './Catalogue';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation('tools');
  return (
    <Page title={t('title')} trailing={<CoinPill />}>
      <Catalogue />
    </Page>
  );
}
