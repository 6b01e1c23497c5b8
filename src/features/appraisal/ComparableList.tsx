import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppraisalComparable } from '@/api';
import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { Badge, RowGroup, Text, Touchable } from '@/ui';

const COLLAPSED_ROW_COUNT = 3;

function ComparableRow({ comparable }: { comparable: AppraisalComparable }): ReactElement {
  const { t } = useTranslation(['appraisal', 'homes']);
  const { formatArea, formatEuros, formatEurosPerSquareMetre, formatNumber } = useFormatter();
  const { street, distanceMeters, priceEur, areaM2, rooms, isSold } = comparable;
  const facts = [
    formatArea(areaM2),
    rooms !== null && t('homes:roomCount', { count: rooms }),
    t('comparables.distance', { meters: formatNumber(distanceMeters) }),
  ];

  return (
    <View accessible className="flex-row gap-3 px-4 py-2.5">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="callout" weight="semibold" className="shrink">
            {street ?? t('comparables.unknownStreet')}
          </Text>
          {isSold && <Badge label={t('comparables.sold')} />}
        </View>
        <Text variant="footnote" color="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <View className="items-end">
        <Text variant="callout" weight="semibold">
          {formatEuros(priceEur)}
        </Text>
        <Text variant="footnote" color="muted">
          {formatEurosPerSquareMetre(priceEur / areaM2)}
        </Text>
      </View>
    </View>
  );
}

/** The listings that the current appraisal used, nearest first. Renders nothing without any. */
export function ComparableList({ home }: { home: Home }): ReactElement | null {
  const { t } = useTranslation('appraisal');
  const { formatDate } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  const appraisal = home.valuation?.appraisal;
  if (!appraisal?.comparableCount) return null;
  const { comparables, comparableCount, date } = appraisal;
  const visibleComparables = isExpanded ? comparables : comparables.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <RowGroup
      title={t('comparables.title')}
      footnote={t('comparables.footnote', { date: formatDate(date) })}
    >
      {visibleComparables.map((comparable, index) => (
        <ComparableRow key={index} comparable={comparable} />
      ))}
      {comparableCount > COLLAPSED_ROW_COUNT && (
        <Touchable
          feedback="row"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <View className="min-h-12 items-center justify-center px-4">
            <Text variant="callout" weight="semibold" color="accent">
              {isExpanded
                ? t('comparables.showFewer')
                : t('comparables.showAll', { total: comparableCount })}
            </Text>
          </View>
        </Touchable>
      )}
    </RowGroup>
  );
}
