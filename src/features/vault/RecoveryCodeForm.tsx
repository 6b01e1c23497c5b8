import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError, useErrorMessage } from '@/api';
import { ActionBar, Button, Notice, Page } from '@/ui';
import { FormTextField } from '@/ui/form';

import { normalizeRecoveryCode, RECOVERY_CODE_LENGTH } from './crypto/recoveryCode';

interface RecoveryCodeFormProps extends PropsWithChildren {
  title: string;
  introduction: ReactNode;
  submitLabel: string;
  /** Receives the normalized code. A `wrong_recovery_code` rejection is shown beside the field. */
  onSubmit: (code: string) => Promise<void>;
}

/** A page that asks for a recovery code, with `children` under the field. */
export function RecoveryCodeForm(props: RecoveryCodeFormProps): ReactElement {
  const { title, introduction, submitLabel, onSubmit, children } = props;
  const { t } = useTranslation('vault');
  const getErrorMessage = useErrorMessage();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { code: '' } });
  const submitError = formState.errors.root?.message;

  const submitForm = handleSubmit(async (values) => {
    const code = normalizeRecoveryCode(values.code);
    if (code.length !== RECOVERY_CODE_LENGTH) {
      const lengths = { expected: RECOVERY_CODE_LENGTH, actual: code.length };
      setError('code', { message: t('field.wrongLength', lengths) });
      return;
    }
    try {
      await onSubmit(code);
    } catch (error) {
      const isWrongCode = toApiError(error).code === 'wrong_recovery_code';
      setError(isWrongCode ? 'code' : 'root', { message: getErrorMessage(error) });
    }
  });

  const footer = (
    <ActionBar>
      <Button
        className="flex-1"
        label={submitLabel}
        loading={formState.isSubmitting}
        onPress={submitForm}
      />
    </ActionBar>
  );

  return (
    <Page title={title} parentHref="/profile" footer={footer}>
      {introduction}
      <FormTextField
        control={control}
        name="code"
        label={t('recoveryCode')}
        hint={t('field.hint', { expected: RECOVERY_CODE_LENGTH })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="done"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      {submitError ? <Notice tone="danger" message={submitError} /> : null}
      {children}
    </Page>
  );
}
