import { zodResolver } from '@hookform/resolvers/zod';
import { router, useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { toApiError, type ApiError } from '@/api';
import { ActionBar, Button, Notice, Page } from '@/ui';
import { requiredText, FormTextField } from '@/ui/form';

import { LegalLinks } from './LegalLinks';
import { PURPOSE_PATHS, type CodePurpose } from './purpose';
import type { SignInMethod } from './recipient';
import { StepHeading } from './StepHeading';
import { useSendCode } from './useSendCode';
import { useSignInErrorMessage } from './useSignInErrorMessage';

// The server validates and normalizes the identifier's format.
const schema = z.object({ identifier: requiredText({ maxLength: 254 }) });

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const;

interface IdentifierScreenProps {
  method: SignInMethod;
  purpose?: CodePurpose;
}

export function IdentifierScreen({
  method,
  purpose = 'signIn',
}: IdentifierScreenProps): ReactElement {
  const paths = PURPOSE_PATHS[purpose];
  const { t } = useTranslation(['auth', 'common']);
  const navigation = useNavigation();
  const getErrorMessage = useSignInErrorMessage();
  const sendCode = useSendCode();
  const [requestError, setRequestError] = useState<ApiError | null>(null);
  const { control, formState, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { identifier: '' },
  });

  function openCodeScreen(identifier: string): void {
    router.navigate({ pathname: paths.code, params: { method, identifier } });
  }

  const submitForm = handleSubmit(async ({ identifier }) => {
    setRequestError(null);
    try {
      const recipient = await sendCode({ method, identifier });
      if (navigation.isFocused()) openCodeScreen(recipient.identifier);
    } catch (cause) {
      const error = toApiError(cause);
      if (method in error.fields)
        setError('identifier', { message: t(`identifier.${method}.invalid`) });
      else setRequestError(error);
    }
  });

  // The last code stays valid after the server refuses another.
  const enterCodeAction = {
    label: t('identifier.enterExistingCode'),
    onPress: () => openCodeScreen(getValues('identifier').trim()),
  };

  const footer = (
    <ActionBar>
      <Button
        label={requestError?.status === null ? t('common:retry') : t('identifier.submit')}
        loading={formState.isSubmitting}
        onPress={submitForm}
        className="flex-1"
      />
    </ActionBar>
  );

  return (
    <Page parentHref={paths.parent} footer={footer}>
      <StepHeading title={t(`identifier.${method}.title`)}>
        {t(`identifier.${method}.message.${purpose}`)}
      </StepHeading>
      {requestError && (
        <Notice
          tone="danger"
          message={getErrorMessage(requestError)}
          action={requestError.code === 'too_many_codes' ? enterCodeAction : undefined}
        />
      )}
      <FormTextField
        control={control}
        name="identifier"
        label={t(`identifier.${method}.label`)}
        hint={t(`identifier.${method}.hint`)}
        placeholder={t(`identifier.${method}.placeholder`)}
        inputMode={INPUT_TYPES[method]}
        autoComplete={INPUT_TYPES[method]}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={formState.isSubmitting ? undefined : submitForm}
      />
      {purpose === 'signIn' && <LegalLinks prefix={t('identifier.consent')} color="muted" />}
    </Page>
  );
}
