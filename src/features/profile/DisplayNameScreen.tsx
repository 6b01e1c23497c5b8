import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useErrorMessage, useGetAccountQuery } from '@/api';
import { useUpdateAccount } from '@/features/auth';
import { ActionBar, Button, Notice, Page, useDiscardGuard, useGoBack, useShowToast } from '@/ui';
import { FormTextField, optionalText } from '@/ui/form';

import { NamePreview } from './NamePreview';

const schema = z.object({ displayName: optionalText({ maxLength: 50 }) });

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const getErrorMessage = useErrorMessage();
  const goBack = useGoBack('/profile');
  const showToast = useShowToast();
  const updateAccount = useUpdateAccount();
  const { data: user } = useGetAccountQuery();
  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    values: { displayName: user?.displayName ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { sheet, allowLeave } = useDiscardGuard(formState.isDirty);
  const typedName = useWatch({ control, name: 'displayName' });
  const saveError = formState.errors.root?.message;

  const submitForm = handleSubmit(async ({ displayName }) => {
    try {
      await updateAccount({ displayName });
      showToast({ message: t(displayName ? 'name.saved' : 'name.removed') });
      allowLeave();
      goBack();
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  const footer = (
    <ActionBar>
      <Button
        label={t('common:save')}
        disabled={!formState.isDirty}
        loading={formState.isSubmitting}
        onPress={submitForm}
        className="flex-1"
      />
    </ActionBar>
  );

  return (
    <Page title={t('name.title')} parentHref="/profile" footer={footer}>
      <NamePreview displayName={typedName} />
      {saveError ? <Notice tone="danger" message={saveError} /> : null}
      <FormTextField
        control={control}
        name="displayName"
        label={t('name.label')}
        hint={t('name.hint')}
        placeholder={t('name.placeholder')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        onSubmitEditing={formState.isDirty && !formState.isSubmitting ? submitForm : undefined}
      />
      {sheet}
    </Page>
  );
}
