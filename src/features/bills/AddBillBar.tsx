import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillCategory } from '@/api';
import { ActionBar, Button } from '@/ui';

import { getNewBillHref } from './hrefs';

interface AddBillBarProps {
  homeId: string;
  category?: BillCategory;
}

export function AddBillBar({ homeId, category }: AddBillBarProps): ReactElement {
  const { t } = useTranslation('bills');
  return (
    <ActionBar>
      <Button
        className="flex-1"
        icon="add"
        label={t('add.action')}
        onPress={() => router.navigate(getNewBillHref(homeId, category))}
      />
    </ActionBar>
  );
}
