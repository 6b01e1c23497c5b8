import { router } from 'expo-router';
import findLast from 'lodash/findLast';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getUtilitiesHref } from '@/features/bills';
import { getEntriesHref } from '@/features/entries';
import type { Home } from '@/features/homes';
import { getYear, useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading } from '@/ui';

import { CostChart } from './CostChart';
import { getStatementHref } from './hrefs';
import { MonthDetail } from './MonthDetail';
import { findDefaultMonth, isStatementEmpty } from './statement';
import { StatementBoundary } from './StatementBoundary';
import { useStatement } from './useStatement';
import { YearPicker } from './YearPicker';

/** The monthly costs of `home`, followed by links to its statement, bills and entries. */
export function RunningCostsCard({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation(['statement', 'finances']);
  const { formatMonth } = useFormatter();
  const query = useStatement(home);
  const { statement } = query;
  const [selectedMonth, setSelectedMonth] = useState<string>();
  const month =
    selectedMonth && statement.years.includes(getYear(selectedMonth))
      ? selectedMonth
      : findDefaultMonth(statement);
  const year = getYear(month);
  const hasData = !isStatementEmpty(statement);

  function selectYear(selectedYear: number): void {
    const { months } = statement.getYearStatement(selectedYear);
    setSelectedMonth(
      findLast(months, ({ lines }) => lines.length > 0)?.month ?? `${selectedYear}-01`,
    );
  }

  return (
    <>
      <Card className="gap-2 pb-1.5">
        <SectionHeading
          title={t('card.title')}
          trailing={
            hasData && (
              <YearPicker years={statement.years} selectedYear={year} onSelect={selectYear} />
            )
          }
        />
        <StatementBoundary query={query}>
          <View>
            <CostChart
              months={statement.getYearStatement(year).months}
              selectedMonth={month}
              onSelect={setSelectedMonth}
            />
            <MonthDetail
              key={month}
              homeId={home.id}
              monthStatement={statement.getMonthStatement(month)}
              costsTitle={formatMonth(month)}
            />
          </View>
        </StatementBoundary>
      </Card>
      <RowGroup>
        {hasData && (
          <Row
            icon="stats-chart-outline"
            label={t('title')}
            detail={t('card.statementDetail')}
            onPress={() => router.navigate(getStatementHref(home.id, year))}
          />
        )}
        <Row
          icon="flash-outline"
          label={t('finances:utilities.title')}
          detail={t('finances:utilities.detail')}
          onPress={() => router.navigate(getUtilitiesHref(home.id))}
        />
        <Row
          icon="swap-vertical"
          label={t('entries.title')}
          detail={t('card.entriesDetail')}
          onPress={() => router.navigate(getEntriesHref(home.id))}
        />
      </RowGroup>
    </>
  );
}
