import partition from 'lodash/partition';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ValuationFactor, ValuationResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, Text } from '@/ui';

import { FactorRow } from './FactorRow';
import { describeFeature, describeReason } from './factorText';
import type { LocalHome } from './localHome';

const STAGGER_MS = 70;
/** Keeps the bars short when every factor is small. */
const MIN_BAR_SCALE_PCT = 10;

interface FactorsCardProps {
  valuation: ValuationResponse;
  /** The home as it was valued; null while local edits may contradict `valuation`. */
  valuedHome: LocalHome | null;
}

function AmountRow({
  title,
  detail,
  amount,
}: Record<'title' | 'detail' | 'amount', string>): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3 border-t border-border py-3">
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {title}
        </Text>
        <Text variant="footnote" color="muted">
          {detail}
        </Text>
      </View>
      <Text weight="semibold">{amount}</Text>
    </View>
  );
}

export function FactorsCard({ valuation, valuedHome }: FactorsCardProps): ReactElement {
  const { t } = useTranslation(['value', 'homes']);
  const { formatArea, formatEuros, formatEurosPerSquareMetre } = useFormatter();
  // An effect that displays as 0.0% counts as neutral.
  const roundedFactors = valuation.factors.map(({ name, deltaPct }) => ({
    name,
    deltaPct: round(deltaPct, 1),
  }));
  const [neutralFactors, factors] = partition(
    sortBy(roundedFactors, (factor) => -Math.abs(factor.deltaPct)),
    ({ deltaPct }) => deltaPct === 0,
  );
  const maxDeltaPct = Math.max(MIN_BAR_SCALE_PCT, Math.abs(factors[0]?.deltaPct ?? 0));
  const areaM2 = valuation.baseValue / valuation.zoneEurM2;
  const zone = valuedHome?.zone;

  function describeFactor({ name }: ValuationFactor): string {
    return (valuedHome && describeFeature(name, valuedHome, t)) ?? t(`factorName.${name}`);
  }

  return (
    <Card padded={false} className="px-4 pb-1 pt-4">
      <Text role="heading" variant="heading" className="mb-3">
        {t('factors.title')}
      </Text>
      <AmountRow
        title={zone ? `${t('factors.base')} · ${zone.name}` : t('factors.base')}
        detail={`${formatArea(areaM2)} × ${formatEurosPerSquareMetre(valuation.zoneEurM2)}`}
        amount={formatEuros(valuation.baseValue)}
      />
      {factors.map((factor, index) => (
        <FactorRow
          key={factor.name}
          title={describeFactor(factor)}
          reason={describeReason(factor, t)}
          deltaPct={factor.deltaPct}
          maxDeltaPct={maxDeltaPct}
          delayMs={index * STAGGER_MS}
        />
      ))}
      {neutralFactors.length > 0 && (
        <FactorRow
          title={t('factors.neutral')}
          reason={neutralFactors.map(describeFactor).join(' · ')}
          deltaPct={0}
          maxDeltaPct={maxDeltaPct}
          delayMs={factors.length * STAGGER_MS}
        />
      )}
      {roundedFactors.length > 0 && (
        <AmountRow
          title={t('factors.total')}
          detail={formatEurosPerSquareMetre(valuation.value / areaM2)}
          amount={formatEuros(valuation.value)}
        />
      )}
    </Card>
  );
}
