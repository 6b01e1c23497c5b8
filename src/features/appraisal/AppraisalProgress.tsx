import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FactorName, PartialAppraisal } from '@/api';
import type { Home } from '@/features/homes';
import { JobProgress, type JobStep } from '@/features/jobs';
import { describeFeature } from '@/features/value';
import { MISSING_VALUE, useFormatter } from '@/format';
import { Text } from '@/ui';
import { CountUp } from '@/ui/charts';

interface AppraisalProgressProps {
  home: Home;
  /** Null until the server reports the first factor. */
  appraisal: PartialAppraisal | null;
  revealedCount: number;
}

export function AppraisalProgress({
  home,
  appraisal,
  revealedCount,
}: AppraisalProgressProps): ReactElement {
  const { t } = useTranslation('appraisal', { keyPrefix: 'progress' });
  const { t: translateValue } = useTranslation(['value', 'homes']);
  const { formatArea, formatEuros, formatPercent } = useFormatter();
  const baseLabel = translateValue('factors.base');
  const heading = (
    <Text variant="label" color="onBrandMuted">
      {t('valueSoFar')}
    </Text>
  );

  if (!appraisal) {
    return (
      <JobProgress
        progress={0}
        caption={t('starting')}
        steps={[{ key: 'base', label: baseLabel, state: 'active' }]}
      >
        {heading}
        <Text variant="hero" color="white">
          {MISSING_VALUE}
        </Text>
      </JobProgress>
    );
  }

  function buildStep(name: FactorName, state: JobStep['state'], value?: string): JobStep {
    const label =
      describeFeature(name, home, translateValue) ?? translateValue(`factorName.${name}`);
    return { key: name, label, state, value };
  }

  const { baseValue, zoneEurM2, factors, pendingFactorNames } = appraisal;
  const revealedFactors = factors.slice(0, revealedCount);
  const names = [...factors.map(({ name }) => name), ...pendingFactorNames];
  const subtotal = revealedFactors.reduce(
    (amount, { deltaPct }) => amount * (1 + deltaPct / 100),
    baseValue,
  );
  const steps: JobStep[] = [
    {
      key: 'base',
      label: baseLabel,
      detail: `${formatArea(baseValue / zoneEurM2)} × ${formatEuros(zoneEurM2)}`,
      value: formatEuros(baseValue),
      state: 'done',
    },
    ...revealedFactors.map(({ name, deltaPct }) =>
      buildStep(name, 'done', formatPercent(deltaPct / 100, { signed: true })),
    ),
    ...names
      .slice(revealedCount)
      .map((name, index) => buildStep(name, index === 0 ? 'active' : 'waiting')),
  ];

  return (
    <JobProgress
      progress={(revealedCount + 1) / steps.length}
      caption={t('factorCount', { revealedCount, totalCount: names.length })}
      steps={steps}
    >
      {heading}
      <CountUp tabular variant="hero" color="white" value={subtotal} format={formatEuros} />
    </JobProgress>
  );
}
