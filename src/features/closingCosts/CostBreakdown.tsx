import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BreakdownList } from '@/features/calculators';
import { formatRate } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { chartPalette } from '@/theme';
import { Card, SectionHeading } from '@/ui';
import { ProportionBar } from '@/ui/charts';

import type { PurchaseCosts } from './purchaseCosts';
import type { PurchaseInput } from './schema';

const [DOWN_PAYMENT_COLOR, TAX_COLOR, FEE_COLOR] = chartPalette;

interface CostBreakdownProps {
  purchase: PurchaseInput;
  costs: PurchaseCosts;
}

export function CostBreakdown({ purchase, costs }: CostBreakdownProps): ReactElement {
  const { t } = useTranslation('closingCosts', { keyPrefix: 'breakdown' });
  const formatter = useFormatter();
  const { formatEuros } = formatter;
  const hasLoan = purchase.loanAmount > 0;
  const downPaymentLabel = t(hasLoan ? 'downPayment' : 'fullPrice');

  function describeRegistrationTax(): string {
    if (costs.isMinimumTax) return t('minimumTax');
    const rate = formatRate(costs.rates.registrationRatePct, formatter);
    return costs.taxBase < purchase.price
      ? t('onCadastralValue', { rate, amount: formatEuros(costs.taxBase) })
      : t('onPrice', { rate });
  }

  return (
    <>
      <Card className="gap-3">
        <SectionHeading title={t('title')} />
        <ProportionBar
          segments={[
            { label: downPaymentLabel, value: costs.downPayment, color: DOWN_PAYMENT_COLOR },
            { label: t('taxes'), value: costs.totalCosts - costs.fees, color: TAX_COLOR },
            { label: t('fees'), value: costs.fees, color: FEE_COLOR },
          ]}
        />
      </Card>
      <BreakdownList
        items={compact([
          {
            label: downPaymentLabel,
            detail: t(hasLoan ? 'downPaymentDetail' : 'fullPriceDetail'),
            value: formatEuros(costs.downPayment),
          },
          {
            label: t('registrationTax'),
            detail: describeRegistrationTax(),
            value: formatEuros(costs.registrationTax),
          },
          {
            label: t('fixedTaxes'),
            detail: t('fixedTaxesDetail'),
            value: formatEuros(costs.fixedTaxes),
          },
          hasLoan && {
            label: t('loanTax'),
            detail: t('loanTaxDetail', { rate: formatRate(costs.rates.loanTaxRatePct, formatter) }),
            value: formatEuros(costs.loanTax),
          },
          {
            label: t('fees'),
            detail: t(purchase.fees === null ? 'typicalFees' : 'enteredFees'),
            value: formatEuros(costs.fees),
          },
        ])}
        total={{
          label: t(costs.isUpperBound ? 'maximumTotal' : 'total'),
          value: formatEuros(costs.cashToClose),
        }}
      />
    </>
  );
}
