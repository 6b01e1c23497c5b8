import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { createClientError, useErrorMessage } from '@/api';
import { useServices } from '@/platform';
import { useAppDispatch } from '@/store';
import {
  ActionBar,
  BottomSheet,
  Button,
  Card,
  EmptyView,
  Notice,
  Page,
  StepBar,
  useShowToast,
  useSystemBack,
} from '@/ui';

import { splitIntoGroups } from './crypto/keys';
import { generateRecoveryCode } from './crypto/recoveryCode';
import { applyKeyChange } from './keyQueries';
import { saveRecoveryCode } from './keyThunks';
import { RecoveryCodeForm } from './RecoveryCodeForm';
import { RecoveryCodeText } from './RecoveryCodeText';

const STEP_COUNT = 2;

interface StepProps {
  code: string;
  onComplete: () => void;
}

/** Shows a new recovery code, which takes effect only after the user has typed it back. */
export function RecoveryCodeSetup({ onSaved }: { onSaved?: () => void }): ReactElement {
  const [code] = useState(generateRecoveryCode);
  const [isConfirming, setIsConfirming] = useState(false);
  useSystemBack(isConfirming, () => setIsConfirming(false));
  return isConfirming ? (
    <ConfirmCodeStep code={code} onComplete={() => onSaved?.()} />
  ) : (
    <ShowCodeStep code={code} onComplete={() => setIsConfirming(true)} />
  );
}

function ShowCodeStep({ code, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation('vault');
  const { fileSharer } = useServices();
  const getErrorMessage = useErrorMessage();
  const showToast = useShowToast();

  function exportCode(): void {
    const file = { base64: btoa(splitIntoGroups(code).join('-')), mimeType: 'text/plain' };
    fileSharer
      .shareFile(file, `${t('show.fileName')}.txt`)
      .catch((error: unknown) => showToast({ tone: 'danger', message: getErrorMessage(error) }));
  }

  const footer = (
    <ActionBar caption={t('show.caption')}>
      <Button className="flex-1" label={t('show.continue')} onPress={onComplete} />
    </ActionBar>
  );

  return (
    <Page title={t('recoveryCode')} parentHref="/profile" footer={footer}>
      <StepBar stepCount={STEP_COUNT} completedCount={1} />
      <Card>
        <View className="gap-3">
          <EmptyView scene="vault" title={t('show.title')} message={t('show.message')} />
          <RecoveryCodeText code={code} />
          <Button
            variant="secondary"
            size="medium"
            icon="share-outline"
            label={t('show.export')}
            onPress={exportCode}
          />
        </View>
      </Card>
      <Notice tone="warning" message={t('show.warning')} />
    </Page>
  );
}

function ConfirmCodeStep({ code, onComplete }: StepProps): ReactElement {
  const { t } = useTranslation('vault');
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const [isCodeVisible, setIsCodeVisible] = useState(false);

  async function confirmCode(typedCode: string): Promise<void> {
    if (typedCode !== code) throw createClientError('wrong_recovery_code');
    await dispatch(applyKeyChange(saveRecoveryCode(code)));
    showToast({ message: t('confirm.saved') });
    onComplete();
  }

  function showCode(): void {
    Keyboard.dismiss();
    setIsCodeVisible(true);
  }

  const introduction = (
    <>
      <StepBar stepCount={STEP_COUNT} completedCount={2} />
      <Card>
        <EmptyView icon="create" title={t('confirm.title')} message={t('confirm.message')} />
      </Card>
    </>
  );

  return (
    <RecoveryCodeForm
      title={t('recoveryCode')}
      introduction={introduction}
      submitLabel={t('confirm.submit')}
      onSubmit={confirmCode}
    >
      <Button variant="text" size="medium" label={t('confirm.showAgain')} onPress={showCode} />
      <BottomSheet
        visible={isCodeVisible}
        title={t('show.title')}
        onClose={() => setIsCodeVisible(false)}
      >
        <RecoveryCodeText code={code} />
      </BottomSheet>
    </RecoveryCodeForm>
  );
}
