import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetNegotiationQuery, type ChatResponse, type OfferStatus } from '@/api';
import { useCurrentTime, useFormatter } from '@/format';
import { Badge, Button, Card, Text, type Tone } from '@/ui';

import { getSaleTimelineHref } from './hrefs';
import { NegotiationFallback } from './NegotiationFallback';
import { OfferActions } from './OfferActions';
import { findStandingSale, getOfferStatus, getTimeLeft } from './offerRules';

const STATUS_TONES: Record<OfferStatus, Tone> = {
  open: 'warning',
  accepted: 'success',
  countered: 'neutral',
  declined: 'danger',
  withdrawn: 'neutral',
  expired: 'neutral',
  closed: 'neutral',
};

interface OfferCardProps {
  chat: ChatResponse;
  offerId: string;
}

export function OfferCard({ chat, offerId }: OfferCardProps): ReactElement {
  const { t } = useTranslation('offers');
  const { formatEuros } = useFormatter();
  const now = useCurrentTime();
  const query = useGetNegotiationQuery({ threadId: chat.id });
  const negotiation = query.data;
  const offer = negotiation?.offers.find(({ id }) => id === offerId);
  if (!negotiation || !offer) return <NegotiationFallback query={query} />;

  const status = getOfferStatus(offer, now);
  const isOpen = status === 'open';
  const hasSale = findStandingSale(negotiation)?.offerId === offer.id;
  const isOwn = offer.author === chat.role;
  const counteredOffer = negotiation.offers.find(({ id }) => id === offer.counteredOfferId);
  const { unit, count } = getTimeLeft(offer, now);
  const details = [
    counteredOffer &&
      t(isOwn ? 'card.theyOffered' : 'card.youOffered', {
        amount: formatEuros(counteredOffer.amountEur),
      }),
    offer.hasMortgageCondition && `${t('mortgageCondition')}.`,
    t('card.nonBinding'),
  ];

  return (
    <Card className={`gap-1 ${isOpen ? 'border border-accent-graphic' : ''}`}>
      <View accessible className="gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="footnote" color="muted" className="flex-1">
            {t(`card.${counteredOffer ? 'counterFrom' : 'from'}.${isOwn ? 'you' : offer.author}`)}
          </Text>
          <Badge
            tone={STATUS_TONES[status]}
            label={status === 'open' ? t(`timeLeft.${unit}`, { count }) : t(`status.${status}`)}
          />
        </View>
        <Text
          variant={isOpen || hasSale ? 'figure' : 'title'}
          color={isOpen || hasSale ? 'foreground' : 'secondary'}
        >
          {formatEuros(offer.amountEur)}
        </Text>
        <Text variant="footnote" color="muted">
          {details.filter(Boolean).join(' ')}
        </Text>
      </View>
      <OfferActions chat={chat} offer={offer} isOpen={isOpen} />
      {hasSale && (
        <Button
          variant="tinted"
          size="medium"
          className="mt-2"
          label={t('card.openSale')}
          onPress={() => router.push(getSaleTimelineHref(chat.id))}
        />
      )}
    </Card>
  );
}
