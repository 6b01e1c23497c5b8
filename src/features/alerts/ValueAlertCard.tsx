import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ValueAlert } from '@/api';
import { getHomeHref } from '@/features/homes';
import { useFormatter } from '@/format';
import { Badge, Text } from '@/ui';

import { AlertCard } from './AlertCard';

const DIRECTIONS = {
  rise: { icon: 'trending-up', tone: 'success' },
  fall: { icon: 'trending-down', tone: 'danger' },
} as const;

interface ZonePriceRowProps {
  semester: string;
  eurM2: number;
  isCurrent?: boolean;
}

function ZonePriceRow({ semester, eurM2, isCurrent = false }: ZonePriceRowProps): ReactElement {
  const { formatEurosPerSquareMetre, formatSemester } = useFormatter();
  const color = isCurrent ? 'foreground' : 'secondary';
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text variant="footnote" color={color}>
        {formatSemester(semester)}
      </Text>
      <Text tabular variant="footnote" color={color} weight={isCurrent ? 'semibold' : undefined}>
        {formatEurosPerSquareMetre(eurM2)}
      </Text>
    </View>
  );
}

interface ValueAlertCardProps {
  alert: ValueAlert;
  onRead: (alertId: string) => void;
}

export function ValueAlertCard({ alert, onRead }: ValueAlertCardProps): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatEuros, formatPercent } = useFormatter();
  const { payload } = alert;
  const changeRatio = payload.value / payload.previousValue - 1;
  const direction = changeRatio > 0 ? 'rise' : 'fall';

  return (
    <AlertCard
      {...DIRECTIONS[direction]}
      alert={alert}
      title={t(`value.${direction}`, { percent: formatPercent(Math.abs(changeRatio)) })}
      subtitle={payload.address}
      hint={t('value.hint')}
      onRead={onRead}
      onOpen={() => router.navigate(getHomeHref(payload.homeId, 'value'))}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View>
          <Text variant="figure">{formatEuros(payload.value)}</Text>
          <Text variant="footnote" color="muted">
            {t('value.previous', { value: formatEuros(payload.previousValue) })}
          </Text>
        </View>
        <Badge
          tone={DIRECTIONS[direction].tone}
          label={formatEuros(payload.value - payload.previousValue, { signed: true })}
        />
      </View>
      <View className="gap-1 rounded-control bg-inset p-3">
        <Text variant="footnote" weight="semibold">
          {t('value.zonePrice', { zone: payload.zoneName })}
        </Text>
        <ZonePriceRow semester={payload.previousSemester} eurM2={payload.previousZoneEurM2} />
        <ZonePriceRow isCurrent semester={payload.semester} eurM2={payload.zoneEurM2} />
      </View>
    </AlertCard>
  );
}
