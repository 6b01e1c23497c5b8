import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ActionBar, Button, Notice, Page, Row, RowGroup, Text, useGoBack } from '@/ui';

import { CodeField } from './CodeField';
import { CODE_LENGTH } from './parseCode';
import { PURPOSE_PATHS, type CodePurpose } from './purpose';
import { formatIdentifier, type Recipient } from './recipient';
import { StepHeading } from './StepHeading';
import { useCodeForm } from './useCodeForm';
import { useSignInErrorMessage } from './useSignInErrorMessage';

interface CodeScreenProps extends Recipient {
  purpose?: CodePurpose;
}

export function CodeScreen({
  method,
  identifier,
  purpose = 'signIn',
}: CodeScreenProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorMessage = useSignInErrorMessage();
  const codeInputRef = useRef<TextInput>(null);
  const parentHref = `${PURPOSE_PATHS[purpose].identifier}?method=${method}` as const;
  const goBack = useGoBack(parentHref);
  const { code, status, error, resendDelaySeconds, changeText, submitCode, resendCode } =
    useCodeForm({ method, identifier }, purpose);

  const needsNewCode = error?.code === 'code_expired' || error?.code === 'too_many_attempts';
  const isIdentifierTaken = error?.code === 'identifier_taken';
  const isFieldError = needsNewCode || error?.code === 'wrong_code';
  const isComplete = code.length === CODE_LENGTH;
  const errorMessage = error ? getErrorMessage(error) : undefined;

  function handleResend(): void {
    codeInputRef.current?.focus();
    void resendCode();
  }

  const footer = (
    <ActionBar>
      {isIdentifierTaken && (
        <Button label={t(`code.${method}.change`)} onPress={goBack} className="flex-1" />
      )}
      {needsNewCode && (
        <Button
          label={t('code.resend')}
          loading={status === 'resending'}
          onPress={handleResend}
          className="flex-1"
        />
      )}
      {!isIdentifierTaken && !needsNewCode && (
        <Button
          label={error && isComplete ? t('common:retry') : t(`code.submit.${purpose}`)}
          disabled={!isComplete || status === 'resending'}
          loading={status === 'verifying'}
          onPress={submitCode}
          className="flex-1"
        />
      )}
    </ActionBar>
  );

  return (
    <Page parentHref={parentHref} footer={footer}>
      <StepHeading title={t(`code.${method}.title`)}>
        {t('code.sentTo')}{' '}
        <Text weight="semibold" color="foreground">
          {formatIdentifier(identifier)}
        </Text>
      </StepHeading>
      {errorMessage && !isFieldError ? <Notice tone="danger" message={errorMessage} /> : null}
      {status === 'resent' && <Notice tone="success" message={t('code.resent')} />}
      <CodeField
        ref={codeInputRef}
        label={t('code.label')}
        hint={t('code.hint')}
        error={isFieldError ? errorMessage : undefined}
        code={code}
        onChangeText={changeText}
      />
      <RowGroup title={t('code.helpTitle')} footnote={t(`code.${method}.help`)}>
        {!needsNewCode && resendDelaySeconds > 0 && (
          <Row
            icon="time-outline"
            tone="neutral"
            label={t('code.resendAvailable')}
            value={t('code.resendDelay', { seconds: resendDelaySeconds })}
          />
        )}
        {!needsNewCode && resendDelaySeconds === 0 && (
          <Row
            icon="refresh"
            label={t('code.resend')}
            disabled={status === 'resending' || status === 'verifying'}
            onPress={handleResend}
          />
        )}
        <Row icon="create-outline" label={t(`code.${method}.change`)} onPress={goBack} />
      </RowGroup>
    </Page>
  );
}
