import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, ProgressBar, SectionHeading, Text } from '@/ui';

function selectExplanation({
  addedValue,
}: QuoteResponse): 'noValuation' | 'alreadyRenovated' | 'noEffect' | 'partial' | 'full' {
  if (!addedValue) return 'noValuation';
  if (addedValue.fullRenovationGain === 0) return 'alreadyRenovated';
  if (addedValue.renovatedShare === 0) return 'noEffect';
  return addedValue.renovatedShare < 1 ? 'partial' : 'full';
}

export function AddedValueCard({ quote }: { quote: QuoteResponse }): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros, formatPercent } = useFormatter();
  const { addedValue, total } = quote;

  return (
    <Card className="gap-2">
      <SectionHeading title={t('addedValue.title')} />
      {addedValue && addedValue.amount > 0 && (
        <>
          <Text variant="figure" color="success">
            {formatEuros(addedValue.amount, { signed: true })}
          </Text>
          <ProgressBar
            progress={addedValue.amount / total}
            label={t('addedValue.recoveredLabel')}
          />
          <Text variant="label" weight="medium">
            {t('addedValue.recovered', {
              share: formatPercent(addedValue.amount / total, { fractionDigits: 0 }),
              before: formatEuros(addedValue.currentValue),
              after: formatEuros(addedValue.currentValue + addedValue.amount),
            })}
          </Text>
        </>
      )}
      <Text variant="footnote" color="muted">
        {t(`addedValue.${selectExplanation(quote)}`, {
          gain: formatPercent(addedValue?.fullRenovationGain),
          share: formatPercent(addedValue?.renovatedShare, { fractionDigits: 0 }),
        })}
      </Text>
    </Card>
  );
}
