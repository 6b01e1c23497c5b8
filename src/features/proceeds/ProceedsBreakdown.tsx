import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownList } from '@/features/calculators';
import { formatRate } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { chartPalette } from '@/theme';
import { Card, Notice, SectionHeading } from '@/ui';
import { ProportionBar } from '@/ui/charts';

import type { Proceeds, Sale } from './proceeds';

const [SELLER_COLOR, TAX_COLOR, COST_COLOR, DEBT_COLOR, CO_OWNER_COLOR] = chartPalette;

interface ProceedsBreakdownProps {
  sale: Sale;
  proceeds: Proceeds;
}

export function ProceedsBreakdown({ sale, proceeds }: ProceedsBreakdownProps): ReactElement {
  const { t } = useTranslation('proceeds');
  const formatter = useFormatter();
  const { formatEuros, formatDate } = formatter;
  const { tax, sellerAmount, coOwnersAmount } = proceeds;
  const taxDetail =
    tax.status === 'due'
      ? t('tax.due', { rate: formatRate(tax.ratePct, formatter), gain: formatEuros(tax.gain) })
      : t(`tax.${tax.status}`);

  return (
    <>
      {sellerAmount >= 0 && (
        <Card className="gap-3">
          <SectionHeading title={t('breakdown.title')} />
          <ProportionBar
            segments={[
              { label: t('breakdown.total'), value: sellerAmount, color: SELLER_COLOR },
              { label: t('breakdown.coOwners'), value: coOwnersAmount, color: CO_OWNER_COLOR },
              { label: t('fields.debt'), value: sale.debt, color: DEBT_COLOR },
              { label: t('fields.costs'), value: sale.sellingCosts, color: COST_COLOR },
              { label: t('breakdown.tax'), value: tax.amount ?? 0, color: TAX_COLOR },
            ]}
          />
        </Card>
      )}
      <BreakdownList
        items={compact([
          {
            label: t('fields.price'),
            detail: t('breakdown.priceDetail'),
            value: formatEuros(sale.price),
          },
          sale.debt > 0 && {
            label: t('fields.debt'),
            detail: t('breakdown.debtDetail'),
            value: formatEuros(-sale.debt),
          },
          sale.sellingCosts > 0 && {
            label: t('fields.costs'),
            detail: t('breakdown.costsDetail'),
            value: formatEuros(-sale.sellingCosts),
          },
          {
            label: t('tax.title'),
            detail: taxDetail,
            value: formatEuros(tax.amount && -tax.amount),
          },
          sale.sharePct < 100 && {
            label: t('breakdown.coOwners'),
            detail: t('breakdown.coOwnersDetail'),
            value: formatEuros(-coOwnersAmount, { signed: true }),
          },
        ])}
        total={{ label: t('breakdown.total'), value: formatEuros(sellerAmount) }}
      />
      {tax.status === 'due' && tax.exemptFrom && (
        <Notice
          tone="accent"
          icon="calendar"
          message={t('tax.exemptFrom', { date: formatDate(tax.exemptFrom) })}
        />
      )}
    </>
  );
}
