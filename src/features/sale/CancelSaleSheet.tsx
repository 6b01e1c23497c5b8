import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CancelSaleRequest } from '@/api';
import { useOnlineAction } from '@/offline';
import { BottomSheet, Button, OptionRow, RowGroup, Text } from '@/ui';

import type { SaleProps } from './saleRules';
import { useSaleActions } from './useSaleActions';

type Reason = CancelSaleRequest['reason'];

const REASONS: readonly Reason[] = [
  'mortgage_refused',
  'document_problem',
  'no_agreement',
  'no_response',
  'changed_mind',
  'other',
];

interface CancelSaleSheetProps extends SaleProps {
  visible: boolean;
  onClose: () => void;
}

export function CancelSaleSheet({
  chat,
  sale,
  visible,
  onClose,
}: CancelSaleSheetProps): ReactElement {
  const { t } = useTranslation('sale');
  const { cancelSale } = useSaleActions({ chat, sale });
  const { isRunning, runAction } = useOnlineAction(t('offline'));
  const [selectedReason, setSelectedReason] = useState<Reason>();

  async function submitCancellation(): Promise<void> {
    if (selectedReason) await runAction(() => cancelSale({ reason: selectedReason }));
    onClose();
  }

  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      icon="close-circle"
      tone="danger"
      title={t('cancel.title')}
      footer={
        <Button
          variant="danger"
          label={t('cancel.confirm')}
          disabled={!selectedReason}
          loading={isRunning}
          onPress={submitCancellation}
        />
      }
    >
      <Text variant="callout" color="secondary">
        {t('cancel.message')}
      </Text>
      <RowGroup variant="inset" title={t('cancel.reason')}>
        {REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`reasons.${reason}`)}
            selected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
