import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';

import type { ChatResponse, VisitResponse } from '@/api';
import { useServices } from '@/platform';
import { Button, Icon, Notice, Text, Touchable, useShowToast } from '@/ui';

import { ROME_TIME_ZONE } from './romeTime';

interface ConfirmedDetailsProps {
  chat: ChatResponse;
  visit: VisitResponse;
}

export function ConfirmedDetails({ chat, visit }: ConfirmedDetailsProps): ReactElement {
  const { t } = useTranslation('visits');
  const { calendar, links } = useServices();
  const showToast = useShowToast();
  const [isCalendarDenied, setIsCalendarDenied] = useState(false);
  const { location, startsAt, endsAt } = visit;
  const fullAddress = location ? t('fullAddress', { address: location.address }) : undefined;

  function addToCalendar(period: { startsAt: string; endsAt: string }): void {
    calendar
      .openEventDialog({
        ...period,
        title: t(`calendar.title.${chat.role}`),
        timeZone: ROME_TIME_ZONE,
        location: fullAddress,
      })
      .then((result) => setIsCalendarDenied(result === 'denied'))
      .catch(() => showToast({ tone: 'danger', message: t('calendar.failed') }));
  }

  function openDirections(address: string): void {
    links
      .openDirections(address)
      .catch(() => showToast({ tone: 'danger', message: t('directions.failed') }));
  }

  return (
    <>
      {location && fullAddress && (
        <Touchable
          feedback="row"
          role="link"
          className="min-h-12 flex-row items-center gap-2 rounded-control bg-inset px-3 py-2"
          onPress={() => openDirections(fullAddress)}
        >
          <Icon name="location" size={18} color="secondary" />
          <Text variant="callout" weight="medium" className="flex-1">
            {location.address}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon name="navigate" size={14} color="accent" />
            <Text variant="label" weight="semibold" color="accent">
              {t('directions.open')}
            </Text>
          </View>
        </Touchable>
      )}
      {isCalendarDenied && (
        <Notice
          tone="warning"
          message={t('calendar.denied')}
          action={{ label: t('calendar.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
      {startsAt && endsAt && (
        <Button
          size="medium"
          variant="tinted"
          icon="calendar-outline"
          label={t('calendar.add')}
          onPress={() => addToCalendar({ startsAt, endsAt })}
        />
      )}
    </>
  );
}
