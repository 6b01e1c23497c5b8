import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNewBillHref } from '@/features/bills';
import type { Home } from '@/features/homes';
import { ActionBar, Button } from '@/ui';

export function AddBillBar({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('finances');
  return (
    <ActionBar>
      <Button
        className="flex-1"
        icon="add"
        label={t('addBill')}
        onPress={() => router.navigate(getNewBillHref(home.id))}
      />
    </ActionBar>
  );
}
