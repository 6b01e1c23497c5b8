import { zodResolver } from '@hookform/resolvers/zod';
import isEmpty from 'lodash/isEmpty';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_DATE, MIN_DATE } from '@/features/bills';
import type { Home } from '@/features/homes';
import { getToday, useFormatter } from '@/format';
import { useIsOnline } from '@/offline';
import {
  ActionBar,
  Button,
  Card,
  Notice,
  Page,
  useDiscardGuard,
  useGoBack,
  useShowToast,
} from '@/ui';
import { ChoiceField, DateField, FormTextField, NumberField } from '@/ui/form';

import { ENTRY_CATEGORIES, ENTRY_CATEGORY_STYLES } from './categories';
import type { Entry, EntryFields } from './collection';
import { DeleteEntryButton } from './DeleteEntryButton';
import { getEntriesHref } from './hrefs';
import { isRecurrenceActive, RECURRENCES } from './recurrence';
import { buildFormValues, entryFormSchema } from './schema';
import { useEntryDraft } from './useEntryDraft';

/** Edits `entry`, or adds one if it is omitted. */
export function EntryForm({ home, entry }: { home: Home; entry?: Entry }): ReactElement {
  const { t } = useTranslation(['statement', 'common']);
  const formatter = useFormatter();
  const showToast = useShowToast();
  const isOnline = useIsOnline();
  const parentHref = getEntriesHref(home.id);
  const goBack = useGoBack(parentHref);
  const { initialFields, saveFields } = useEntryDraft(home.id, entry);
  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(entryFormSchema),
    defaultValues: buildFormValues(initialFields, formatter),
    mode: 'onTouched',
  });
  const { sheet: discardSheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const isRecurring = useWatch({ control, name: 'recurrence' }) !== null;
  const today = getToday();
  const canEndRecurrence =
    isRecurring && entry && entry.date <= today && isRecurrenceActive(entry, today);
  const offlineCaption = isOnline ? undefined : t('form.offlineCaption');

  function closeForm(): void {
    allowLeave();
    goBack();
  }

  async function saveAndClose(fields: EntryFields): Promise<void> {
    try {
      await saveFields(fields);
    } catch {
      showToast({ message: t('form.saveFailed'), tone: 'danger' });
      return;
    }
    showToast({ message: t('form.saved') });
    closeForm();
  }

  async function endRecurrence(): Promise<void> {
    setValue('endDate', today, { shouldDirty: true });
    await handleSubmit(saveAndClose)();
  }

  return (
    <Page
      title={t(entry ? 'form.editTitle' : 'form.addTitle')}
      subtitle={home.address}
      parentHref={parentHref}
      footer={
        <ActionBar caption={isEmpty(formState.errors) ? offlineCaption : t('form.invalidCaption')}>
          <Button
            className="flex-1"
            label={t('common:save')}
            loading={formState.isSubmitting}
            onPress={handleSubmit(saveAndClose)}
          />
        </ActionBar>
      }
    >
      <Card className="gap-2 pb-1">
        <ChoiceField
          control={control}
          name="category"
          label={t('form.category')}
          options={ENTRY_CATEGORIES.map((value) => ({
            value,
            label: t(`categories.${value}`),
            icon: ENTRY_CATEGORY_STYLES[value].icon,
          }))}
        />
        <NumberField
          control={control}
          name="amount"
          kind="amount"
          unit="€"
          label={t('form.amount')}
        />
        <FormTextField
          control={control}
          name="label"
          label={t('form.label')}
          placeholder={t('common:optional')}
          returnKeyType="done"
        />
      </Card>
      <Card className="gap-2 pb-3">
        <ChoiceField
          control={control}
          name="recurrence"
          label={t('form.recurrence')}
          options={[null, ...RECURRENCES].map((value) => ({
            value,
            label: t(`recurrences.${value ?? 'once'}`),
          }))}
        />
        <DateField
          control={control}
          name="date"
          label={t(isRecurring ? 'form.firstDate' : 'form.date')}
          min={MIN_DATE}
          max={MAX_DATE}
        />
        {isRecurring && (
          <DateField
            clearable
            control={control}
            name="endDate"
            label={t('form.endDate')}
            hint={t('form.endDateHint')}
            min={MIN_DATE}
            max={MAX_DATE}
          />
        )}
      </Card>
      {canEndRecurrence && (
        <>
          <Notice message={t('form.recurrenceNotice')} />
          <Button
            variant="tinted"
            icon="stop-circle-outline"
            label={t('form.endRecurrence')}
            disabled={formState.isSubmitting}
            onPress={endRecurrence}
          />
        </>
      )}
      {entry && <DeleteEntryButton homeId={home.id} entry={entry} onCloseForm={closeForm} />}
      {discardSheet}
    </Page>
  );
}
