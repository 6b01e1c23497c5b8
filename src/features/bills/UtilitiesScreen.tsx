import { router } from 'expo-router';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillCategory } from '@/api';
import { getHomeHref, type Home } from '@/features/homes';
import { convertToEuros, useFormatter } from '@/format';
import { Card, EmptyView, Page, RowGroup } from '@/ui';

import { AmountRow } from './AmountRow';
import { BillsFallback, BillsNotices } from './BillsStatus';
import { BILL_CATEGORIES, CATEGORY_STYLES, type CategoryStyle } from './categories';
import { useBills, type Bill } from './collection';
import { getBillCategoryHref, getNewBillHref } from './hrefs';
import { findLatestBill } from './periods';
import { buildCostSeries, sumMonths, type MonthlySeries } from './series';
import { TrendCard } from './TrendCard';
import { useMonthWindow } from './useMonthWindow';

interface CategorySummary extends CategoryStyle {
  category: BillCategory;
  series: MonthlySeries;
  lastBilledDate: string | undefined;
  hasBills: boolean;
  isWaiting: boolean;
}

function summarizeCategories(bills: Bill[]): CategorySummary[] {
  return BILL_CATEGORIES.map((category) => {
    const categoryBills = bills.filter((bill) => bill.category === category);
    return {
      ...CATEGORY_STYLES[category],
      category,
      series: buildCostSeries(categoryBills),
      lastBilledDate: findLatestBill(categoryBills, category)?.periodEnd,
      hasBills: categoryBills.length > 0,
      isWaiting: categoryBills.some((bill) => bill.isWaiting),
    };
  });
}

function UtilitiesOverview({ homeId, bills }: { homeId: string; bills: Bill[] }): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const summaries = useMemo(() => summarizeCategories(bills), [bills]);
  const monthWindow = useMonthWindow(summaries.map(({ series }) => series));

  function describeCategory({ lastBilledDate, hasBills }: CategorySummary): string {
    if (lastBilledDate)
      return t('centre.billedUntil', { date: formatter.formatDate(lastBilledDate) });
    return t(hasBills ? 'centre.onlyCreditNotes' : 'centre.noBills');
  }

  function openCategory({ category, hasBills }: CategorySummary): void {
    router.navigate((hasBills ? getBillCategoryHref : getNewBillHref)(homeId, category));
  }

  return (
    <>
      {bills.length > 0 ? (
        <TrendCard layers={summaries} monthWindow={monthWindow} />
      ) : (
        <Card>
          <EmptyView
            scene="bills"
            title={t('centre.emptyTitle')}
            message={t('centre.emptyMessage')}
          />
        </Card>
      )}
      <RowGroup footnote={t('centre.footnote')}>
        {summaries.map((summary) => (
          <AmountRow
            key={summary.category}
            categoryStyle={CATEGORY_STYLES[summary.category]}
            label={t(`categories.${summary.category}`)}
            detail={describeCategory(summary)}
            euros={convertToEuros(sumMonths([summary.series], monthWindow.activeMonths))}
            isWaiting={summary.isWaiting}
            onPress={() => openCategory(summary)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function UtilitiesScreen({ home, footer }: { home: Home; footer: ReactNode }): ReactElement {
  const { t } = useTranslation('bills');
  const query = useBills(home.id);
  return (
    <Page
      title={t('centre.title')}
      subtitle={home.address}
      parentHref={getHomeHref(home.id, 'finances')}
      footer={footer}
      onRefresh={query.refetch}
    >
      {query.records ? (
        <>
          <BillsNotices query={query} />
          <UtilitiesOverview homeId={home.id} bills={query.records} />
        </>
      ) : (
        <BillsFallback query={query} />
      )}
    </Page>
  );
}
