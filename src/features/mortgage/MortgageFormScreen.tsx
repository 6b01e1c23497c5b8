import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MortgageTermsRequest } from '@/api';
import { getHomeHref, useHomeActions, type Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { SyncNotice, useEditToCorrect, useRejectedEdits } from '@/offline';
import {
  ActionBar,
  Button,
  Card,
  Notice,
  Page,
  SegmentedControl,
  useDiscardGuard,
  useGoBack,
  useShowToast,
} from '@/ui';
import { DateField, NumberField } from '@/ui/form';

import { getMortgageHref } from './hrefs';
import { PaymentPreview } from './PaymentPreview';
import { computeLoanCost } from './schedule';
import {
  buildTermsValues,
  MAX_START_DATE,
  MIN_START_DATE,
  paymentInputsSchema,
  termsSchema,
} from './schemas';
import { useSaveEdit } from './useSaveEdit';

interface MortgageFormScreenProps {
  home: Home;
  /** Omit it where the route itself replaces the form with the saved mortgage. */
  closesOnSave?: boolean;
  onUnsavedInputChange?: (hasUnsavedInput: boolean) => void;
}

export function MortgageFormScreen({
  home,
  closesOnSave = false,
  onUnsavedInputChange,
}: MortgageFormScreenProps): ReactElement {
  const { t } = useTranslation('mortgage');
  const formatter = useFormatter();
  const { setMortgageTerms, updateHome } = useHomeActions();
  const { discardRejectedEdit } = useRejectedEdits();
  const editToCorrect = useEditToCorrect();
  const rejectedEdit = editToCorrect?.kind === 'put' ? editToCorrect : undefined;
  const initialTerms = rejectedEdit ? (rejectedEdit.input as MortgageTermsRequest) : home.mortgage;
  const saveEdit = useSaveEdit();
  const showToast = useShowToast();
  const parentHref = home.mortgage ? getMortgageHref(home.id) : getHomeHref(home.id, 'finances');
  const goBack = useGoBack(parentHref);
  const {
    control,
    handleSubmit,
    trigger,
    formState: { isDirty, isSubmitting },
  } = useForm({
    resolver: zodResolver(termsSchema),
    defaultValues: buildTermsValues(initialTerms, formatter),
    mode: 'onTouched',
  });
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(isDirty);
  const values = useWatch({ control });
  const paymentInputs = paymentInputsSchema.safeParse(values).data;
  const cost = paymentInputs && computeLoanCost(paymentInputs);
  const [isAdding] = useState(!home.mortgage);

  useEffect(() => onUnsavedInputChange?.(isDirty), [isDirty, onUnsavedInputChange]);

  function closeForm(): void {
    allowLeave();
    goBack();
  }

  async function queueTerms(terms: MortgageTermsRequest): Promise<void> {
    await setMortgageTerms(home.id, terms);
    if (rejectedEdit) await discardRejectedEdit(rejectedEdit.id);
  }

  function saveTerms(terms: MortgageTermsRequest): Promise<void> {
    return saveEdit(queueTerms(terms), () => {
      showToast({ message: t('form.saved'), tone: 'success' });
      onUnsavedInputChange?.(false);
      if (closesOnSave) closeForm();
    });
  }

  return (
    <Page
      title={t(home.mortgage ? 'form.editTitle' : 'form.addTitle')}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        // The caption keeps the payment visible when the keyboard scrolls the preview away.
        <ActionBar
          caption={
            cost && `${formatter.formatEuros(cost.payment, { cents: true })} ${t('perMonth')}`
          }
        >
          {!home.mortgage && !home.hasNoMortgage && !isDirty && (
            <Button
              variant="secondary"
              label={t('haveNone')}
              onPress={() => saveEdit(updateHome(home.id, { hasNoMortgage: true }), goBack)}
            />
          )}
          <Button
            className="flex-1"
            label={t('form.submit')}
            loading={isSubmitting}
            onPress={handleSubmit(saveTerms)}
          />
        </ActionBar>
      }
    >
      {!rejectedEdit && <SyncNotice />}
      {isAdding && home.mortgage && !isSubmitting && (
        <Notice tone="warning" message={t('form.addedElsewhere')} />
      )}
      <PaymentPreview cost={cost} />
      <Card className="gap-2">
        <NumberField
          control={control}
          name="principal"
          kind="amount"
          unit="€"
          label={t('form.principal')}
          hint={t('form.principalHint')}
        />
        <NumberField
          control={control}
          name="annualRatePct"
          kind="rate"
          unit="%"
          label={t('form.rate')}
          hint={t('form.rateHint')}
        />
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <NumberField control={control} name="term" kind="integer" label={t('form.term')} />
          </View>
          <Controller
            control={control}
            name="termUnit"
            render={({ field }) => (
              <SegmentedControl
                className="mt-7 flex-1"
                label={t('form.termUnit')}
                options={[
                  { value: 'years', label: t('form.years') },
                  { value: 'months', label: t('form.months') },
                ]}
                value={field.value}
                onChange={(termUnit) => {
                  field.onChange(termUnit);
                  if (values.term) void trigger('term');
                }}
              />
            )}
          />
        </View>
        <DateField
          control={control}
          name="startDate"
          label={t('form.startDate')}
          hint={t('form.startDateHint')}
          min={MIN_START_DATE}
          max={MAX_START_DATE}
        />
      </Card>
      {discardSheet}
    </Page>
  );
}
