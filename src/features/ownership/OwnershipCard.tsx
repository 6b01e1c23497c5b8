import { router } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Home } from '@/features/homes';
import { Icon, IconDisc, Row, RowGroup, Touchable, type IconName } from '@/ui';

import { GainSummary } from './GainSummary';
import { getOwnershipHref } from './hrefs';
import { ImuSummary } from './ImuSummary';

interface SummaryRowProps extends PropsWithChildren {
  icon: IconName;
  onPress: () => void;
}

function SummaryRow({ icon, onPress, children }: SummaryRowProps): ReactElement {
  return (
    <Touchable feedback="row" onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
      <IconDisc icon={icon} size={40} />
      <View className="flex-1">{children}</View>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

/** The gain since purchase and this year's IMU, or an invitation to enter what each needs. */
export function OwnershipCard({ home }: { home: Home }): ReactElement {
  const { t } = useTranslation('finances');

  function openForm(): void {
    router.navigate(getOwnershipHref(home.id));
  }

  return (
    <RowGroup title={t('ownership.title')}>
      {home.purchasePriceEur === null ? (
        <Row
          icon="key-outline"
          label={t('gain.invitation')}
          detail={t('gain.invitationDetail')}
          onPress={openForm}
        />
      ) : (
        <SummaryRow icon="key-outline" onPress={openForm}>
          <GainSummary home={home} />
        </SummaryRow>
      )}
      {home.isMainResidence === null ? (
        <Row
          icon="calculator-outline"
          label={t('imu.invitation')}
          detail={t('imu.invitationDetail')}
          onPress={openForm}
        />
      ) : (
        <SummaryRow icon="calculator-outline" onPress={openForm}>
          <ImuSummary home={home} />
        </SummaryRow>
      )}
    </RowGroup>
  );
}
