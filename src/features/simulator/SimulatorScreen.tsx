import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getPrefillPrice, PrefillGate, type Prefill } from '@/features/calculators';
import { useLoanAssumptions } from '@/features/listings';
import { getToday, useFormatter } from '@/format';
import { SegmentedControl } from '@/ui';

import { OfferCalculator } from './OfferCalculator';
import { getRemainingLoan } from './refinancing';
import { RefinancingCalculator } from './RefinancingCalculator';
import {
  buildOfferValues,
  buildRemainingLoanValues,
  offerSchema,
  refinancingSchema,
} from './schemas';

const MODES = ['offer', 'refinancing'] as const;

/** Owns both forms, so that a change of mode keeps what was typed. */
function Simulator({ prefill }: { prefill: Prefill }): ReactElement {
  const { t } = useTranslation('simulator');
  const formatter = useFormatter();
  const [initialLoan] = useState(() => getRemainingLoan(prefill.home?.mortgage, getToday()));
  const [mode, setMode] = useState<(typeof MODES)[number]>(initialLoan ? 'refinancing' : 'offer');
  const [refinancedHome, setRefinancedHome] = useState(initialLoan && prefill.home);
  const offerForm = useForm({
    resolver: zodResolver(offerSchema),
    defaultValues: buildOfferValues(getPrefillPrice(prefill), useLoanAssumptions(), formatter),
    mode: 'onTouched',
  });
  const refinancingForm = useForm({
    resolver: zodResolver(refinancingSchema),
    defaultValues: {
      ...buildRemainingLoanValues(initialLoan, formatter),
      newRatePct: '',
      costs: '',
    },
    mode: 'onTouched',
  });

  // The upper bound of `upfrontCosts` depends on `principal`.
  useEffect(
    () =>
      offerForm.subscribe({
        name: 'principal',
        formState: { values: true },
        callback: ({ type }) => {
          if (type === 'change') void offerForm.trigger('upfrontCosts');
        },
      }),
    [offerForm],
  );

  const modeSwitch = (
    <SegmentedControl
      label={t('mode.label')}
      options={MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
      value={mode}
      onChange={setMode}
    />
  );

  return mode === 'offer' ? (
    <OfferCalculator control={offerForm.control} prefill={prefill} modeSwitch={modeSwitch} />
  ) : (
    <RefinancingCalculator
      form={refinancingForm}
      home={refinancedHome}
      onHomeChange={setRefinancedHome}
      modeSwitch={modeSwitch}
    />
  );
}

export function SimulatorScreen(): ReactElement {
  const { t } = useTranslation('simulator');
  return (
    <PrefillGate title={t('title')}>{(prefill) => <Simulator prefill={prefill} />}</PrefillGate>
  );
}
