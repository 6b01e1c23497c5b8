import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '@/features/auth';
import { Row } from '@/ui';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('auth');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Row
        destructive
        icon="log-out-outline"
        label={t('signOut.label')}
        onPress={() => setIsSheetVisible(true)}
      />
      <SignOutSheet visible={isSheetVisible} onCancel={() => setIsSheetVisible(false)} />
    </>
  );
}
