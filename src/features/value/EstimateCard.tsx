import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ValuationResponse, ValueHistoryPoint } from '@/api';
import { useFormatter } from '@/format';
import { Badge, Card, Text } from '@/ui';
import { CountUp } from '@/ui/charts';

import { HistoryChart } from './HistoryChart';

interface EstimateCardProps {
  valuation: ValuationResponse;
  history: ValueHistoryPoint[];
}

export function EstimateCard({ valuation, history }: EstimateCardProps): ReactElement {
  const { t } = useTranslation('value');
  const { formatDayAndMonth, formatEuros } = useFormatter();
  const { appraisal } = valuation;

  return (
    <Card className="gap-3">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" variant="footnote" color="secondary">
            {t(appraisal ? 'estimate.saleValue' : 'estimate.title')}
          </Text>
          {appraisal ? (
            <Badge
              icon="sparkles"
              label={t('estimate.appraisal', { date: formatDayAndMonth(appraisal.date) })}
            />
          ) : (
            <Badge icon="flash" label={t('estimate.quick')} />
          )}
        </View>
        <CountUp
          variant="display"
          initialValue={valuation.baseValue}
          value={valuation.value}
          format={formatEuros}
        />
        <Text variant="footnote" color="secondary">
          <Trans
            t={t}
            i18nKey="estimate.range"
            values={{ low: formatEuros(valuation.low), high: formatEuros(valuation.high) }}
            components={{ amount: <Text weight="semibold" color="foreground" /> }}
          />
        </Text>
      </View>
      <HistoryChart history={history} semester={valuation.semester} />
    </Card>
  );
}
