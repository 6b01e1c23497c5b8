import { openURL } from 'expo-linking';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Page, Row, RowGroup } from '@/ui';

import { DATA_CREDITS, DESIGN_CREDITS, SOFTWARE_CREDITS, type Credit } from './credits';
import { SummaryPanel } from './SummaryPanel';

export function SourcesScreen(): ReactElement {
  const { t } = useTranslation('legal');

  function renderCredit({ name, url, license, usage }: Credit): ReactElement {
    return (
      <Row
        key={name}
        label={name}
        detail={usage && compact([t(`sources.usage.${usage}`), license]).join('\n')}
        value={usage ? undefined : license}
        trailing={<Icon name="open-outline" size={18} color="muted" />}
        onPress={() => void openURL(url)}
      />
    );
  }

  return (
    <Page title={t('sources.title')} parentHref="/profile">
      <SummaryPanel icon="library-outline" summary={t('sources.summary')} />
      <RowGroup title={t('sources.groups.data')} footnote={t('sources.dataNote')}>
        {DATA_CREDITS.map(renderCredit)}
      </RowGroup>
      <RowGroup title={t('sources.groups.design')}>{DESIGN_CREDITS.map(renderCredit)}</RowGroup>
      <RowGroup title={t('sources.groups.software')}>{SOFTWARE_CREDITS.map(renderCredit)}</RowGroup>
    </Page>
  );
}
