import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AccuracyResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, GradientPanel, MetricTile, SectionHeading, Text } from '@/ui';

interface ErrorBarProps {
  label: string;
  errorPct: number;
  maxErrorPct: number;
  fillClass: string;
}

function ErrorBar({ label, errorPct, maxErrorPct, fillClass }: ErrorBarProps): ReactElement {
  const { formatPercent } = useFormatter();
  return (
    <View accessible className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="label" weight="semibold">
          {formatPercent(errorPct / 100)}
        </Text>
      </View>
      <View
        className={`h-2 rounded-full ${fillClass}`}
        style={{ width: `${(100 * errorPct) / maxErrorPct}%` }}
      />
    </View>
  );
}

export function AccuracyFigures({ accuracy }: { accuracy: AccuracyResponse }): ReactElement {
  const { t } = useTranslation('appraisal', { keyPrefix: 'accuracy' });
  const { formatNumber, formatPercent } = useFormatter();
  const { medianErrorPct, zonePriceErrorPct, rangeCoveragePct, listingCount } = accuracy;
  const maxErrorPct = Math.max(medianErrorPct, zonePriceErrorPct);

  return (
    <>
      <GradientPanel className="gap-4 rounded-card p-4">
        <View accessible className="gap-1">
          <Text variant="footnote" color="onBrandMuted">
            {t('typicalError')}
          </Text>
          <Text variant="hero" color="white">
            {formatPercent(medianErrorPct / 100)}
          </Text>
          <Text variant="label" color="onBrandMuted">
            {t('typicalErrorDetail')}
          </Text>
        </View>
        <View className="flex-row gap-2.5">
          <MetricTile onBrand label={t('listingCount')} value={formatNumber(listingCount)} />
          <MetricTile
            onBrand
            label={t('rangeCoverage')}
            value={formatPercent(rangeCoveragePct / 100)}
          />
        </View>
      </GradientPanel>
      <Card className="gap-3">
        <SectionHeading title={t('comparison.title')} subtitle={t('comparison.subtitle')} />
        <ErrorBar
          label={t('comparison.appraisal')}
          errorPct={medianErrorPct}
          maxErrorPct={maxErrorPct}
          fillClass="bg-accent-graphic"
        />
        <ErrorBar
          label={t('comparison.zonePrice')}
          errorPct={zonePriceErrorPct}
          maxErrorPct={maxErrorPct}
          fillClass="bg-outline"
        />
      </Card>
    </>
  );
}
