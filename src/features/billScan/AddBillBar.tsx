import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BillCategory } from '@/api';
import type { Home } from '@/features/homes';
import { PaidActionBar } from '@/features/jobs';

import { useBillScan } from './useBillScan';

interface AddBillBarProps {
  home: Home;
  /** Preselected in the manual form. */
  category?: BillCategory;
}

export function AddBillBar({ home, category }: AddBillBarProps): ReactElement {
  const { t } = useTranslation('billScan');
  const { scanAction, manualAction } = useBillScan(home.id, router.navigate, category);

  return (
    <PaidActionBar
      action={scanAction}
      label={t('scan')}
      secondaryAction={{ ...manualAction, label: t('addManually') }}
    />
  );
}
