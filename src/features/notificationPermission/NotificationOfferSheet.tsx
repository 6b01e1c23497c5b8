import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/platform';
import { ConfirmSheet, Notice, Row, RowGroup } from '@/ui';

interface NotificationOfferSheetProps {
  visible: boolean;
  /** Called after the system's prompt, or instead of it. */
  onClose: () => void;
}

export function NotificationOfferSheet({
  visible,
  onClose,
}: NotificationOfferSheetProps): ReactElement {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const [status, setStatus] = useState<'idle' | 'requesting' | 'failed'>('idle');

  async function requestPermission(): Promise<void> {
    setStatus('requesting');
    try {
      await notifications.requestPermission();
      setStatus('idle');
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  return (
    <ConfirmSheet
      visible={visible}
      icon="notifications-outline"
      title={t('offer.title')}
      message={t('offer.message')}
      confirmLabel={t('offer.confirm')}
      cancelLabel={t('offer.decline')}
      loading={status === 'requesting'}
      error={status === 'failed' ? t('offer.failed') : null}
      onConfirm={requestPermission}
      onCancel={onClose}
    >
      <RowGroup variant="inset">
        <Row icon="pricetag-outline" label={t('offer.market')} />
        <Row icon="chatbubbles-outline" label={t('offer.chats')} />
        <Row icon="trending-up" label={t('offer.value')} />
      </RowGroup>
      <Notice message={t('offer.timing')} />
    </ConfirmSheet>
  );
}
