import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as generateUuid } from 'uuid';

import type { Home } from '@/features/homes';
import { useEditToCorrect } from '@/offline';

import { BillForm } from './BillForm';
import { parseCategory } from '../categories';
import { useBillActions } from '../collection';

export function AddBillScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('bills');
  const category = parseCategory(useLocalSearchParams().category);
  const { create } = useBillActions(home.id);
  const rejectedEdit = useEditToCorrect();
  const [billId] = useState(() => rejectedEdit?.recordId ?? generateUuid());

  return (
    <BillForm
      title={t('add.title')}
      home={home}
      billId={billId}
      initialBill={{ category, ...rejectedEdit?.input }}
      onSave={(fields) =>
        create({ id: billId, method: 'manual', ...rejectedEdit?.input, ...fields })
      }
    />
  );
}
