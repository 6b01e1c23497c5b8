import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNewBillHref } from '@/features/bills';
import { getHomeHref, type Home } from '@/features/homes';
import { getYear } from '@/format';
import { ActionBar, Button, Notice, Page } from '@/ui';

import { CategoryGroup } from './CategoryGroup';
import { ExportBar } from './ExportBar';
import { MissingImuNotice } from './MissingImuNotice';
import { MonthTable } from './MonthTable';
import { findDefaultMonth } from './statement';
import { StatementBoundary } from './StatementBoundary';
import { useStatement } from './useStatement';
import { YearPicker } from './YearPicker';
import { YearSummary } from './YearSummary';

export function StatementScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('statement');
  const { year: yearParameter } = useLocalSearchParams<{ year?: string }>();
  const query = useStatement(home);
  const { statement } = query;
  const requestedYear = Number(yearParameter);
  const year = statement.years.includes(requestedYear)
    ? requestedYear
    : getYear(findDefaultMonth(statement));
  const yearStatement = statement.getYearStatement(year);
  const { months, incomeTotals, incomeCents, costTotals, costCents, netCents } = yearStatement;

  const actionBar =
    netCents === null ? (
      <ActionBar>
        <Button
          className="flex-1"
          icon="add"
          label={t('empty.addBill')}
          onPress={() => router.navigate(getNewBillHref(home.id))}
        />
      </ActionBar>
    ) : (
      <ExportBar address={home.address} yearStatement={yearStatement} />
    );

  return (
    <Page
      title={t('title')}
      subtitle={home.address}
      parentHref={getHomeHref(home.id, 'finances')}
      trailing={
        <YearPicker
          years={statement.years}
          selectedYear={year}
          onSelect={(selectedYear) => router.setParams({ year: selectedYear })}
        />
      }
      footer={query.isComplete && actionBar}
      onRefresh={query.refetch}
    >
      <StatementBoundary query={query}>
        <YearSummary yearStatement={yearStatement} />
        <MissingImuNotice home={home} year={year} />
        <CategoryGroup
          title={t('year.incomeByCategory')}
          totals={incomeTotals}
          totalCents={incomeCents}
        />
        <CategoryGroup
          title={t('year.costsByCategory')}
          totals={costTotals}
          totalCents={costCents}
        />
        <MonthTable homeId={home.id} months={months} />
        <Notice message={t('year.method')} />
      </StatementBoundary>
    </Page>
  );
}
