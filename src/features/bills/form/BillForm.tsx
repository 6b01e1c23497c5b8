import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Home } from '@/features/homes';
import { useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import {
  ActionBar,
  Button,
  Card,
  ConfirmSheet,
  Page,
  RowGroup,
  SwitchRow,
  useDiscardGuard,
  useGoBack,
  useShowToast,
} from '@/ui';
import { NumberField } from '@/ui/form';

import { CategoryField } from './CategoryField';
import { ConsumptionFields } from './ConsumptionFields';
import { buildFormValues, isNewDuplicate, type InitialBill } from './formValues';
import { PeriodFields } from './PeriodFields';
import { billFormSchema, type BillFields } from './schema';
import { useSuggestedPeriod } from './useSuggestedPeriod';
import { useBills } from '../collection';
import { getUtilitiesHref } from '../hrefs';

export type BillFieldName = 'category' | 'amount' | 'period' | 'consumption';

interface BillFormProps {
  title: string;
  home: Home;
  billId: string;
  /** Read on mount only. */
  initialBill: InitialBill;
  /** Renders above the fields. */
  header?: ReactNode;
  /** Renders under a field, such as the source of its prefilled value. */
  renderFieldNote?: (name: BillFieldName, isEmpty: boolean) => ReactNode;
  onSave: (fields: BillFields) => Promise<void>;
  /** Renders below the fields. `closeForm` navigates back without the discard guard. */
  renderActions?: (closeForm: () => void) => ReactNode;
}

export function BillForm({
  title,
  home,
  billId,
  initialBill,
  header,
  renderFieldNote,
  onSave,
  renderActions,
}: BillFormProps): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const parentHref = getUtilitiesHref(home.id);
  const goBack = useGoBack(parentHref);
  const { records: bills } = useBills(home.id);
  const [status, setStatus] = useState<'editing' | 'confirmingDuplicate' | 'saving'>('editing');
  const form = useForm({
    resolver: zodResolver(billFormSchema),
    defaultValues: buildFormValues(initialBill, formatter),
    mode: 'onTouched',
  });
  const {
    control,
    handleSubmit,
    formState: { isDirty, errors },
  } = form;
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(isDirty);
  const isEmptyByField = useWatch({
    control,
    compute: ({ category, amount, periodStart, periodEnd, consumption }) => ({
      category: !category,
      amount: !amount,
      period: !periodStart || !periodEnd,
      consumption: !consumption,
    }),
  });
  useSuggestedPeriod(form, bills, initialBill.periodStart === undefined && status === 'editing');

  function closeForm(): void {
    allowLeave();
    goBack();
  }

  async function saveBill(fields: BillFields): Promise<void> {
    setStatus('saving');
    try {
      await onSave(fields);
    } catch {
      setStatus('editing');
      showToast({ message: t('form.saveFailed'), tone: 'danger' });
      return;
    }
    showToast({ message: t('form.saved'), tone: 'success' });
    closeForm();
  }

  async function saveUnlessDuplicate(fields: BillFields): Promise<void> {
    Keyboard.dismiss();
    if (isNewDuplicate(bills ?? [], billId, fields)) setStatus('confirmingDuplicate');
    else await saveBill(fields);
  }

  function getCaption(): string | undefined {
    if (!isEmpty(errors)) return t('form.invalidCaption');
    return isOnline ? undefined : t('form.offlineCaption');
  }

  return (
    <Page
      title={title}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        <ActionBar caption={getCaption()}>
          <Button
            className="flex-1"
            label={t('form.submit')}
            loading={status === 'saving'}
            onPress={handleSubmit(saveUnlessDuplicate)}
          />
        </ActionBar>
      }
    >
      {header}
      <Card padded={false} className="gap-2 px-4 pt-4">
        <CategoryField form={form} />
        {renderFieldNote?.('category', isEmptyByField.category)}
        <NumberField
          control={control}
          name="amount"
          kind="amount"
          unit="€"
          label={t('form.amount')}
          autoFocus={initialBill.category !== undefined && initialBill.amount === undefined}
        />
        {renderFieldNote?.('amount', isEmptyByField.amount)}
        <PeriodFields form={form} />
        {renderFieldNote?.('period', isEmptyByField.period)}
        <ConsumptionFields form={form}>
          {renderFieldNote?.('consumption', isEmptyByField.consumption)}
        </ConsumptionFields>
      </Card>
      <RowGroup>
        <Controller
          control={control}
          name="isCreditNote"
          render={({ field }) => (
            <SwitchRow
              label={t('form.creditNote')}
              detail={t('form.creditNoteDetail')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {renderActions?.(closeForm)}
      <ConfirmSheet
        visible={status === 'confirmingDuplicate'}
        icon="copy-outline"
        title={t('duplicate.title')}
        message={t('duplicate.message')}
        confirmLabel={t('duplicate.confirm')}
        loading={status === 'saving'}
        onConfirm={handleSubmit(saveBill)}
        onCancel={() => setStatus('editing')}
      />
      {discardSheet}
    </Page>
  );
}
