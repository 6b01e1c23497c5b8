import { router, useLocalSearchParams } from 'expo-router';
import isEmpty from 'lodash/isEmpty';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Home } from '@/features/homes';
import { useEditToCorrect, useRejectedEdits } from '@/offline';
import { EmptyView, Page } from '@/ui';

import { BillForm } from './BillForm';
import { DeleteBillButton } from './DeleteBillButton';
import { getChangedFields } from './formValues';
import type { BillFields } from './schema';
import { BillsFallback } from '../BillsStatus';
import { useBillActions, useBills, type Bill } from '../collection';
import { getUtilitiesHref } from '../hrefs';

function BillEditor({ home, bill }: { home: Home; bill: Bill }): ReactElement {
  const { t } = useTranslation('bills');
  const { update } = useBillActions(home.id);
  const { discardRejectedEdit } = useRejectedEdits();
  const rejectedEdit = useEditToCorrect();
  // A diff against the live `bill` would revert edits that arrive from another device.
  const [originalBill] = useState(bill);

  async function saveChanges(fields: BillFields): Promise<void> {
    const changes = getChangedFields(originalBill, fields);
    if (!isEmpty(changes)) await update(bill.id, changes);
    if (rejectedEdit) await discardRejectedEdit(rejectedEdit.id);
  }

  return (
    <BillForm
      title={t('edit.title')}
      home={home}
      billId={bill.id}
      initialBill={{ ...originalBill, ...rejectedEdit?.input }}
      onSave={saveChanges}
      renderActions={(closeForm) => (
        <DeleteBillButton homeId={home.id} bill={bill} onBeforeDelete={closeForm} />
      )}
    />
  );
}

export function EditBillScreen({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('bills');
  const { billId } = useLocalSearchParams<{ billId: string }>();
  const query = useBills(home.id);
  const bill = query.records?.find(({ id }) => id === billId);
  const parentHref = getUtilitiesHref(home.id);

  if (bill) return <BillEditor key={bill.id} home={home} bill={bill} />;
  return (
    <Page title={t('edit.title')} subtitle={home.address} parentHref={parentHref}>
      {query.isComplete && !query.isFetching ? (
        <EmptyView
          icon="receipt-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('notFound.action'), onPress: () => router.dismissTo(parentHref) }}
        />
      ) : (
        <BillsFallback query={query} />
      )}
    </Page>
  );
}
