import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaxRates } from '@/api';
import { useFormatter } from '@/format';
import { Card, Row, RowGroup, SectionHeading, Text, type IconName } from '@/ui';

import type { Budget, BuyerFinances } from './budget';
import {
  EXTRA_INCOME,
  EXTRA_SAVINGS,
  HIGH_LOAN_TO_VALUE_PCT,
  listImprovements,
  LONG_TERM_YEARS,
} from './improvements';

const ICONS = {
  savings: 'wallet-outline',
  income: 'trending-up-outline',
  debts: 'card-outline',
  term: 'calendar-outline',
  loanToValue: 'business-outline',
} satisfies Record<string, IconName>;

interface LimitCardProps {
  finances: BuyerFinances;
  budget: Budget;
  taxRates: TaxRates;
}

export function LimitCard({ finances, budget, taxRates }: LimitCardProps): ReactElement {
  const { t } = useTranslation('affordability');
  const { formatEuros, formatNumber } = useFormatter();
  const improvements = listImprovements(finances, taxRates);
  const explanation = t(
    budget.price === 0 ? 'explanation.noBudget' : `explanation.${budget.limit}`,
    {
      maxPayment: formatEuros(budget.maxPayment),
      paymentToIncome: formatNumber(finances.paymentToIncomePct),
      loanToValue: formatNumber(finances.loanToValuePct),
      costs: formatEuros(budget.purchaseCosts),
    },
  );

  return (
    <Card className="gap-2">
      <SectionHeading title={t(`limitTitle.${budget.limit}`)} />
      <Text variant="label" color="secondary">
        {explanation}
      </Text>
      {improvements.length > 0 && (
        <>
          <Text role="heading" variant="label" weight="semibold" className="pt-2">
            {t('improvements.title')}
          </Text>
          <RowGroup variant="plain">
            {improvements.map(({ kind, gain }) => (
              <Row
                key={kind}
                icon={ICONS[kind]}
                label={t(`improvements.${kind}`, {
                  savings: formatEuros(EXTRA_SAVINGS),
                  income: formatEuros(EXTRA_INCOME),
                  years: LONG_TERM_YEARS,
                  percent: HIGH_LOAN_TO_VALUE_PCT,
                })}
                value={formatEuros(gain, { signed: true })}
              />
            ))}
          </RowGroup>
        </>
      )}
    </Card>
  );
}
