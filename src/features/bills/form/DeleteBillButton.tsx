import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { Button, ConfirmSheet, Row, RowGroup, useShowToast } from '@/ui';

import { formatPeriod } from '../billText';
import { useBillActions, type Bill } from '../collection';

interface DeleteBillButtonProps {
  homeId: string;
  bill: Bill;
  /** Closes the bill's screen, which would otherwise render its not-found state. */
  onBeforeDelete: () => void;
}

export function DeleteBillButton({
  homeId,
  bill,
  onBeforeDelete,
}: DeleteBillButtonProps): ReactElement {
  const { t } = useTranslation(['bills', 'common']);
  const formatter = useFormatter();
  const { remove } = useBillActions(homeId);
  const showToast = useShowToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    onBeforeDelete();
    try {
      await remove(bill.id);
      showToast({ message: t('delete.done') });
    } catch {
      showToast({ message: t('delete.failed'), tone: 'danger' });
    }
  }

  return (
    <>
      <Button
        variant="dangerText"
        icon="trash-outline"
        label={t('delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        destructive
        visible={isConfirming}
        icon="trash-outline"
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('common:delete')}
        onConfirm={confirmDeletion}
        onCancel={() => setIsConfirming(false)}
      >
        <RowGroup variant="inset">
          <Row
            label={t(`categories.${bill.category}`)}
            detail={formatPeriod(bill, formatter)}
            value={formatter.formatEuros(bill.amount, { cents: true })}
          />
        </RowGroup>
      </ConfirmSheet>
    </>
  );
}
