import { router } from 'expo-router';
import partition from 'lodash/partition';
import upperFirst from 'lodash/upperFirst';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatCents } from '@/features/bills';
import { useFormatter } from '@/format';
import { Text } from '@/ui';

import { isIncomeCategory } from './categories';
import { getSourceHref } from './hrefs';
import { LineList } from './LineList';
import type { LineSource } from './lines';
import type { MonthStatement } from './statement';

function TotalHeading({ title, cents }: { title: string; cents: number | null }): ReactElement {
  const formatter = useFormatter();
  return (
    <View accessible role="heading" className="flex-row justify-between gap-3 pt-3">
      <Text weight="semibold" className="shrink">
        {upperFirst(title)}
      </Text>
      <Text weight="semibold">{formatCents(cents, formatter)}</Text>
    </View>
  );
}

interface MonthDetailProps {
  homeId: string;
  monthStatement: MonthStatement;
  costsTitle: string;
  onBeforeNavigate?: () => void;
}

/** A month's costs and then its income. Each line opens the record that it comes from. */
export function MonthDetail({
  homeId,
  monthStatement,
  costsTitle,
  onBeforeNavigate,
}: MonthDetailProps): ReactElement {
  const { t } = useTranslation('statement');
  const { lines, costCents, incomeCents, isFuture } = monthStatement;
  const [incomeLines, costLines] = partition(lines, ({ category }) => isIncomeCategory(category));

  function openSource(source: LineSource): void {
    onBeforeNavigate?.();
    router.navigate(getSourceHref(homeId, source));
  }

  return (
    <View>
      <TotalHeading title={costsTitle} cents={costCents} />
      {costLines.length > 0 ? (
        <LineList lines={costLines} onOpenSource={openSource} />
      ) : (
        <Text variant="label" color="muted" className="pb-2.5 pt-1">
          {t(isFuture ? 'month.future' : 'month.noCosts')}
        </Text>
      )}
      {incomeLines.length > 0 && (
        <>
          <TotalHeading title={t('income')} cents={incomeCents} />
          <LineList lines={incomeLines} onOpenSource={openSource} />
        </>
      )}
    </View>
  );
}
