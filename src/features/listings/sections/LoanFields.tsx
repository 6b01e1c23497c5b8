import round from 'lodash/round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatRate } from '@/features/mortgage';
import { useFormatter } from '@/format';
import type { LoanAssumptions } from '@/store';
import { FieldFrame, IconButton, SegmentedControl, Text, useChangeAnnouncement } from '@/ui';

const DOWN_PAYMENT_OPTIONS = [10, 20, 30, 40, 50].map((value) => ({ value, label: `${value}%` }));
const TERM_OPTIONS = [10, 15, 20, 25, 30].map((value) => ({ value, label: String(value) }));
const RATE_STEP_PCT = 0.1;
const MAX_RATE_PCT = 15;

interface LoanFieldsProps {
  loan: LoanAssumptions;
  onChange: (loan: LoanAssumptions) => void;
}

export function LoanFields({ loan, onChange }: LoanFieldsProps): ReactElement {
  const { t } = useTranslation(['listing', 'forms']);
  const formatter = useFormatter();
  const rateLabel = t('payment.rate');
  const rateText = formatRate(loan.annualRatePct, formatter);
  useChangeAnnouncement(rateText);

  function changeRate(deltaPct: number): void {
    onChange({ ...loan, annualRatePct: round(loan.annualRatePct + deltaPct, 1) });
  }

  return (
    <View>
      <FieldFrame label={t('payment.downPayment')}>
        <SegmentedControl
          label={t('payment.downPayment')}
          options={DOWN_PAYMENT_OPTIONS}
          value={loan.downPaymentPct}
          onChange={(downPaymentPct) => onChange({ ...loan, downPaymentPct })}
        />
      </FieldFrame>
      <FieldFrame label={t('payment.term')}>
        <SegmentedControl
          label={t('payment.term')}
          options={TERM_OPTIONS}
          value={loan.termYears}
          onChange={(termYears) => onChange({ ...loan, termYears })}
        />
      </FieldFrame>
      <FieldFrame label={rateLabel}>
        <View className="flex-row items-center rounded-control border border-outline p-0.5">
          <IconButton
            icon="remove"
            variant="tinted"
            label={t('forms:decrease', { label: rateLabel })}
            disabled={loan.annualRatePct <= 0}
            onPress={() => changeRate(-RATE_STEP_PCT)}
          />
          <Text weight="semibold" className="flex-1 text-center">
            {rateText}
          </Text>
          <IconButton
            icon="add"
            variant="tinted"
            label={t('forms:increase', { label: rateLabel })}
            disabled={loan.annualRatePct >= MAX_RATE_PCT}
            onPress={() => changeRate(RATE_STEP_PCT)}
          />
        </View>
      </FieldFrame>
      <Text variant="caption" color="muted">
        {t('payment.disclaimer')}
      </Text>
    </View>
  );
}
