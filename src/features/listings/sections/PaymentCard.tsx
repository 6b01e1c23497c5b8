import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeLoanCost, formatRate, PaymentPreview } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { usePreferences } from '@/store';
import { BottomSheet, Button, MetricTile, Text, Touchable } from '@/ui';

import { computeLoanAmount, useLoanAssumptions } from '../useLoanAssumptions';
import { LoanFields } from './LoanFields';

/** Injected because the calculators import this feature. */
export interface CalculatorLinks {
  onPressPayment: () => void;
  cashToCloseTile: ReactElement;
}

interface PaymentCardProps {
  priceEur: number;
  /** Absent from the seller's preview, which shows the down payment and opens no calculator. */
  links?: CalculatorLinks;
}

export function PaymentCard({ priceEur, links }: PaymentCardProps): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const formatter = useFormatter();
  const { setLoanAssumptions } = usePreferences();
  const loan = useLoanAssumptions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { downPaymentPct, termYears, annualRatePct } = loan;
  const principal = computeLoanAmount(priceEur, loan);
  const cost = computeLoanCost({ principal, annualRatePct, termMonths: termYears * 12 });
  const rate = formatRate(annualRatePct, formatter);

  return (
    <>
      <View className="-mb-2">
        <View className="flex-row gap-3">
          <MetricTile
            label={t('payment.monthly')}
            value={formatter.formatEuros(cost.payment)}
            detail={t('payment.loan', { amount: formatter.formatEuros(principal) })}
            onPress={links?.onPressPayment}
          />
          {links?.cashToCloseTile ?? (
            <MetricTile
              label={t('payment.downPayment')}
              value={formatter.formatEuros(priceEur - principal)}
            />
          )}
        </View>
        <Touchable
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 justify-center px-1 py-2"
        >
          <Text variant="footnote" color="muted">
            {`${t('payment.assumptions', { downPaymentPct, termYears, rate })} `}
            <Text color="accent" weight="semibold">
              {t('payment.adjust')}
            </Text>
          </Text>
        </Touchable>
      </View>
      <BottomSheet
        visible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('payment.title')}
        subtitle={t('payment.loan', { amount: formatter.formatEuros(principal) })}
        footer={<Button label={t('common:done')} onPress={() => setIsSheetOpen(false)} />}
      >
        <View className="gap-4">
          <PaymentPreview cost={cost} />
          <LoanFields loan={loan} onChange={setLoanAssumptions} />
        </View>
      </BottomSheet>
    </>
  );
}
