import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QuoteResponse } from '@/api';
import { useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading, Text } from '@/ui';

export function TotalsCard({ quote }: { quote: QuoteResponse }): ReactElement {
  const { t } = useTranslation('renovation');
  const { formatEuros, formatPercent } = useFormatter();
  const formatAmount = (amount: number): string => formatEuros(amount, { cents: true });

  return (
    <Card className="gap-1 pb-1">
      <SectionHeading title={t('totals.title')} />
      <RowGroup variant="plain">
        <Row label={t('totals.works')} value={formatAmount(quote.worksAmount)} />
        {quote.fees > 0 && <Row label={t('totals.fees')} value={formatAmount(quote.fees)} />}
        {quote.vat.map(({ rate, taxableAmount, amount }) => (
          <Row
            key={rate}
            label={t('totals.vat', {
              rate: formatPercent(rate, { fractionDigits: 0 }),
              taxableAmount: formatEuros(taxableAmount),
            })}
            value={formatAmount(amount)}
          />
        ))}
        <Row
          label={t('totals.total')}
          trailing={<Text variant="heading">{formatAmount(quote.total)}</Text>}
        />
      </RowGroup>
    </Card>
  );
}
