import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DecisionAlert } from '@/api';
import { ACTION_STYLES, ReasonPanel } from '@/features/moderation';
import { getOwnListingHref } from '@/features/selling';
import { Text } from '@/ui';

import { AlertCard } from './AlertCard';

interface DecisionAlertCardProps {
  alert: DecisionAlert;
  onRead: (alertId: string) => void;
}

function getDecisionHref({ action, homeId }: DecisionAlert['payload']): Href | null {
  if (action === 'approve_passport' || action === 'reject_passport') return '/passport';
  return homeId ? getOwnListingHref(homeId) : null;
}

export function DecisionAlertCard({ alert, onRead }: DecisionAlertCardProps): ReactElement | null {
  const { t } = useTranslation('alerts');
  const { action, reason, note, address } = alert.payload;
  const href = getDecisionHref(alert.payload);
  if (action === 'view_passport_image') return null;

  return (
    <AlertCard
      {...ACTION_STYLES[action]}
      alert={alert}
      title={t(`decision.${action}.title`)}
      subtitle={address ?? t('decision.sender')}
      onRead={onRead}
      onOpen={href ? () => router.navigate(href) : undefined}
    >
      <Text variant="label" color="secondary">
        {t(`decision.${action}.message`)}
      </Text>
      <ReasonPanel reason={reason} note={note} />
    </AlertCard>
  );
}
