import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '@/ui';

import { CoinPacks } from './CoinPacks';

interface TopUpSheetProps {
  visible: boolean;
  /** Also called after a purchase is credited. */
  onClose: () => void;
}

export function TopUpSheet({ visible, onClose }: TopUpSheetProps): ReactElement {
  const { t } = useTranslation('coins');
  return (
    <BottomSheet
      visible={visible}
      onClose={onClose}
      icon="wallet"
      tone="warning"
      title={t('topUp.title')}
      subtitle={t('topUp.subtitle')}
      footer={<Button variant="secondary" label={t('topUp.notNow')} onPress={onClose} />}
    >
      <CoinPacks variant="inset" onCredited={onClose} />
    </BottomSheet>
  );
}
