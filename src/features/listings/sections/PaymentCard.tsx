import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeLoanCost, formatRate, PaymentPreview } from '@/features/mortgage';
import { useFormatter } from '@/format';
import { usePreferences, type LoanAssumptions } from '@/store';
import { BottomSheet, Button, Card, Icon, Text } from '@/ui';

import { LoanFields } from './LoanFields';

const EXAMPLE_LOAN: LoanAssumptions = { downPaymentPct: 20, termYears: 25, annualRatePct: 3 };

function Figure({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View className="grow">
      <Text variant="footnote" color="muted">
        {label}
      </Text>
      <Text variant="title">{value}</Text>
    </View>
  );
}

export function PaymentCard({ priceEur }: { priceEur: number }): ReactElement {
  const { t } = useTranslation(['listing', 'common']);
  const formatter = useFormatter();
  const { loanAssumptions: loan = EXAMPLE_LOAN, setLoanAssumptions } = usePreferences();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { downPaymentPct, termYears, annualRatePct } = loan;
  const downPayment = (priceEur * downPaymentPct) / 100;
  const principal = priceEur - downPayment;
  const cost = computeLoanCost({ principal, annualRatePct, termMonths: termYears * 12 });
  const rate = formatRate(annualRatePct, formatter);

  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)} className="gap-2">
        <View className="flex-row flex-wrap gap-3">
          <Figure label={t('payment.monthly')} value={formatter.formatEuros(cost.payment)} />
          <Figure label={t('payment.downPayment')} value={formatter.formatEuros(downPayment)} />
          <Icon name="options-outline" size={22} color="accent" />
        </View>
        <Text variant="footnote" color="muted">
          {`${t('payment.assumptions', { downPaymentPct, termYears, rate })} `}
          <Text color="accent" weight="semibold">
            {t('payment.adjust')}
          </Text>
        </Text>
      </Card>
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
