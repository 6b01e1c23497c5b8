import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DecisionReason } from '@/api';
import { Text } from '@/ui';

interface ReasonPanelProps {
  reason: DecisionReason | null;
  note: string | null;
}

export function ReasonPanel({ reason, note }: ReasonPanelProps): ReactElement | null {
  const { t } = useTranslation('moderation');
  if (!reason && !note) return null;
  return (
    <View className="gap-1 rounded-control bg-inset p-3">
      {reason && (
        <Text variant="label" weight="semibold">
          {t(`reasons.${reason}`)}
        </Text>
      )}
      {note ? (
        <Text variant="label" color="secondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}
