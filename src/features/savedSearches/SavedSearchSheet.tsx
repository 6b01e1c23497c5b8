import { zodResolver } from '@hookform/resolvers/zod';
import type { PropsWithChildren, ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormSheet, Notice, RowGroup, SwitchRow } from '@/ui';
import { FormTextField, requiredText } from '@/ui/form';

import { MAX_NAME_LENGTH } from './savedSearchCollection';

const schema = z.object({ name: requiredText({ maxLength: MAX_NAME_LENGTH }), alert: z.boolean() });

export type SavedSearchValues = z.infer<typeof schema>;

interface SavedSearchSheetProps extends PropsWithChildren {
  visible: boolean;
  title: string;
  summary: string;
  values: SavedSearchValues;
  onSave: (values: SavedSearchValues) => Promise<void>;
  onClose: () => void;
}

/** Edits the name and the alert switch. `children` follow the save button. */
export function SavedSearchSheet({
  visible,
  title,
  summary,
  values,
  onSave,
  onClose,
  children,
}: SavedSearchSheetProps): ReactElement {
  const { t } = useTranslation(['buyer', 'common']);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    resolver: zodResolver(schema),
    values,
    resetOptions: { keepDirtyValues: true },
  });
  const { errors, isDirty, isSubmitting } = formState;

  function closeSheet(): void {
    reset(undefined, { keepDirtyValues: false });
    onClose();
  }

  const submitSearch = handleSubmit(async (submittedValues) => {
    try {
      await onSave(submittedValues);
      closeSheet();
    } catch {
      setError('root', { message: t('saveFailed') });
    }
  });

  return (
    <FormSheet
      visible={visible}
      isDirty={isDirty}
      icon="notifications-outline"
      title={title}
      subtitle={summary}
      onClose={closeSheet}
      footer={
        <>
          <Button label={t('common:save')} loading={isSubmitting} onPress={submitSearch} />
          {children}
        </>
      }
    >
      <FormTextField
        selectTextOnFocus
        control={control}
        name="name"
        label={t('searches.name')}
        returnKeyType="done"
      />
      <RowGroup variant="inset">
        <Controller
          control={control}
          name="alert"
          render={({ field }) => (
            <SwitchRow
              label={t('searches.alert')}
              detail={t('searches.alertDetail')}
              value={field.value}
              onValueChange={field.onChange}
            />
          )}
        />
      </RowGroup>
      {errors.root?.message ? <Notice tone="danger" message={errors.root.message} /> : null}
    </FormSheet>
  );
}
