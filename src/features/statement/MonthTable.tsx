import upperFirst from 'lodash/upperFirst';
import { useState, type ComponentProps, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertToEuros, useFormatter } from '@/format';
import { BottomSheet, RowGroup, Text, Touchable } from '@/ui';

import { MonthDetail } from './MonthDetail';
import type { MonthStatement } from './statement';

function Cell(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      adjustsFontSizeToFit
      numberOfLines={1}
      variant="label"
      className="flex-1 text-right"
      {...props}
    />
  );
}

function MonthRow({
  monthStatement,
  onPress,
}: {
  monthStatement: MonthStatement;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('statement');
  const { formatEuros, formatMonth, formatShortMonth } = useFormatter();
  const { month, incomeCents, costCents, netCents } = monthStatement;
  const income = formatEuros(convertToEuros(incomeCents));
  const costs = formatEuros(convertToEuros(costCents));
  const net = formatEuros(convertToEuros(netCents), { signed: true });

  return (
    <Touchable
      feedback="row"
      aria-label={t('month.rowLabel', { month: formatMonth(month), income, costs, net })}
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-1 px-4"
    >
      <Cell weight="medium" color="accent" className="flex-1">
        {formatShortMonth(month)}
      </Cell>
      <Cell color="secondary">{income}</Cell>
      <Cell color="secondary">{costs}</Cell>
      <Cell weight="semibold" color={netCents !== null && netCents > 0 ? 'success' : 'foreground'}>
        {net}
      </Cell>
    </Touchable>
  );
}

/** Income, costs and net by month in whole euros. A row opens a sheet with the exact lines. */
export function MonthTable({
  homeId,
  months,
}: {
  homeId: string;
  months: MonthStatement[];
}): ReactElement {
  const { t } = useTranslation('statement');
  const { formatEuros, formatMonth } = useFormatter();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedMonth = months[selectedIndex];

  function openMonth(index: number): void {
    setSelectedIndex(index);
    setIsSheetOpen(true);
  }

  return (
    <>
      <RowGroup title={t('year.byMonth')}>
        <View aria-hidden className="flex-row gap-1 px-4 py-2.5">
          <View className="flex-1" />
          {(['income', 'costs', 'net'] as const).map((column) => (
            <Cell key={column} variant="caption" color="muted">
              {t(column)}
            </Cell>
          ))}
        </View>
        {months.map(
          (monthStatement, index) =>
            !monthStatement.isFuture && (
              <MonthRow
                key={monthStatement.month}
                monthStatement={monthStatement}
                onPress={() => openMonth(index)}
              />
            ),
        )}
      </RowGroup>
      {selectedMonth && (
        <BottomSheet
          visible={isSheetOpen}
          title={upperFirst(formatMonth(selectedMonth.month))}
          subtitle={t('month.net', {
            net: formatEuros(convertToEuros(selectedMonth.netCents), { cents: true, signed: true }),
          })}
          onClose={() => setIsSheetOpen(false)}
        >
          <MonthDetail
            homeId={homeId}
            monthStatement={selectedMonth}
            costsTitle={t('costs')}
            onBeforeNavigate={() => setIsSheetOpen(false)}
          />
        </BottomSheet>
      )}
    </>
  );
}
