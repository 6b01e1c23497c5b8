import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteResponse } from '@/api';
import type { Home } from '@/features/homes';
import { buildFileName, useSharePdf } from '@/features/sharing';
import { useLanguage } from '@/i18n';
import { useIsOnline } from '@/offline';
import {
  ActionBar,
  Button,
  Card,
  DeleteButton,
  Notice,
  Page,
  RowGroup,
  SectionHeading,
} from '@/ui';

import { AddedValueCard } from './AddedValueCard';
import { BreakdownBar, sortByAmount } from './BreakdownBar';
import { getQuotesPath, useQuoteActions } from './collection';
import { GroupRow } from './GroupRow';
import { getQuotesHref } from './hrefs';
import { QuoteHero } from './QuoteHero';
import { TotalsCard } from './TotalsCard';
import { usePlanSummary } from './usePlanSummary';

export function QuotePage({ home, quote }: { home: Home; quote: QuoteResponse }): ReactElement {
  const { t } = useTranslation('renovation');
  const language = useLanguage();
  const isOnline = useIsOnline();
  const summary = usePlanSummary(quote);
  const { remove } = useQuoteActions(home.id);
  const { sharePdf, isSharing } = useSharePdf();
  const { publisher, edition, areaNote } = quote;
  const parentHref = getQuotesHref(home.id);
  const pdfUrl = `${getQuotesPath(home.id)}/${quote.id}/pdf`;

  return (
    <Page
      title={t('quote.title')}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        <ActionBar caption={isOnline ? undefined : t('quote.shareOffline')}>
          <Button
            className="flex-1"
            icon="share-outline"
            label={t('quote.share')}
            disabled={!isOnline}
            loading={isSharing}
            onPress={() => sharePdf(pdfUrl, buildFileName(home.address, t('quote.fileName')))}
          />
        </ActionBar>
      }
    >
      <QuoteHero quote={quote} />
      <Card className="gap-3 pb-1">
        <SectionHeading title={t('quote.breakdownTitle')} subtitle={summary} />
        <BreakdownBar groups={quote.groups} />
        <RowGroup variant="plain">
          {sortByAmount(quote.groups).map((group) => (
            <GroupRow key={group.name} group={group} share={group.amount / quote.worksAmount} />
          ))}
        </RowGroup>
      </Card>
      <TotalsCard quote={quote} />
      <AddedValueCard quote={quote} />
      <Notice message={t('quote.source', { publisher, edition, areaNote: areaNote[language] })} />
      <DeleteButton
        texts={t('delete', { returnObjects: true })}
        onBeforeDelete={() => router.dismissTo(parentHref)}
        onDelete={() => remove(quote.id)}
      />
    </Page>
  );
}
