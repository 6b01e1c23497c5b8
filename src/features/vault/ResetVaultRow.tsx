import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/api';
import { useDeviceAuthentication } from '@/features/deviceAuthentication';
import { useAppDispatch } from '@/store';
import { ConfirmSheet, Row, RowGroup, useShowToast } from '@/ui';
import { FormTextField } from '@/ui/form';

import { applyKeyChange } from './keyQueries';
import { resetVault } from './keyThunks';

export function ResetVaultRow({ footnote }: { footnote?: string }): ReactElement {
  const { t } = useTranslation('vault');
  const dispatch = useAppDispatch();
  const authenticateUser = useDeviceAuthentication();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, formState, handleSubmit, reset, setError } = useForm({
    defaultValues: { confirmation: '' },
  });
  const word = t('reset.word');

  const submitForm = handleSubmit(async ({ confirmation }) => {
    if (confirmation.trim().toUpperCase() !== word) {
      setError('confirmation', { message: t('reset.wrongWord', { word }) });
      return;
    }
    const authenticationError = await authenticateUser('resetVault');
    if (authenticationError) {
      setError('root', { message: authenticationError });
      return;
    }
    try {
      await dispatch(applyKeyChange(resetVault()));
      showToast({ message: t('reset.done') });
    } catch (error) {
      setError('root', { message: getErrorMessage(error) });
    }
  });

  function openSheet(): void {
    reset();
    setIsConfirming(true);
  }

  return (
    <>
      <RowGroup footnote={footnote}>
        <Row
          destructive
          icon="trash-outline"
          label={t('reset.label')}
          detail={t('reset.detail')}
          onPress={openSheet}
        />
      </RowGroup>
      <ConfirmSheet
        destructive
        visible={isConfirming}
        title={t('reset.title')}
        message={t('reset.message')}
        confirmLabel={t('reset.confirm')}
        loading={formState.isSubmitting}
        error={formState.errors.root?.message}
        onConfirm={submitForm}
        onCancel={() => setIsConfirming(false)}
      >
        <FormTextField
          control={control}
          name="confirmation"
          label={t('reset.fieldLabel', { word })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
      </ConfirmSheet>
    </>
  );
}
