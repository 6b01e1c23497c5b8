import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/format';
import { DeleteButton, Row, RowGroup } from '@/ui';

import { formatPeriod } from '../billText';
import { useBillActions, type Bill } from '../collection';

interface DeleteBillButtonProps {
  homeId: string;
  bill: Bill;
  onBeforeDelete: () => void;
}

export function DeleteBillButton({
  homeId,
  bill,
  onBeforeDelete,
}: DeleteBillButtonProps): ReactElement {
  const { t } = useTranslation('bills');
  const formatter = useFormatter();
  const { remove } = useBillActions(homeId);

  return (
    <DeleteButton
      texts={t('delete', { returnObjects: true })}
      onBeforeDelete={onBeforeDelete}
      onDelete={() => remove(bill.id)}
    >
      <RowGroup variant="inset">
        <Row
          label={t(`categories.${bill.category}`)}
          detail={formatPeriod(bill, formatter)}
          value={formatter.formatEuros(bill.amount, { cents: true })}
        />
      </RowGroup>
    </DeleteButton>
  );
}
