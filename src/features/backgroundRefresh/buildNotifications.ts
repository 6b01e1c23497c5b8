import truncate from 'lodash/truncate';

import { buildAlertLink } from '@/features/deepLinks';
import { getListingHref } from '@/features/listings';
import { getCurrentFormatter } from '@/format';
import { i18n } from '@/i18n';
import type { LocalNotification } from '@/platform';

import type { Activity, Alert, UnreadChat } from './activity';

export const CHANNEL_IDS = ['alerts', 'chats'] as const;
export const NOTIFICATION_ID_PREFIX = 'activity:';
/** A channel with more new items gets one summary. */
const MAX_SEPARATE_COUNT = 3;
const MAX_BODY_LENGTH = 180;

type ChannelId = (typeof CHANNEL_IDS)[number];
type Content = Omit<LocalNotification, 'channelId'>;

const t = i18n.getFixedT(null, ['notifications', 'alerts', 'chat']);

function describeAlert(alert: Alert): Content {
  const { formatArea, formatEuros, formatPercent } = getCurrentFormatter();
  const { id } = alert;
  if (alert.kind === 'value') {
    const { address, homeId, previousValue, value } = alert.payload;
    const percent = formatPercent(Math.abs(value / previousValue - 1));
    return {
      id,
      title: t(`alerts:value.${value > previousValue ? 'rise' : 'fall'}`, { percent }),
      body: `${address} · ${formatEuros(value)}`,
      href: `/homes/${homeId}?section=value`,
    };
  }
  if (alert.kind === 'decision') {
    const { action } = alert.payload;
    const isAnnounced = action !== 'view_passport_image';
    return {
      id,
      title: t(isAnnounced ? `alerts:decision.${action}.title` : 'alerts:decision.sender'),
      body: t(isAnnounced ? `alerts:decision.${action}.message` : 'openToRead'),
      href: '/alerts',
    };
  }
  const { listing, payload } = alert;
  const cutEur = payload.previousPriceEur && payload.previousPriceEur - payload.priceEur;
  const priceEvent = cutEur ? 'priceCut' : 'new';
  const event = alert.kind === 'bargain' ? 'bargain' : priceEvent;
  return {
    id,
    title: t(`alerts:listing.${event}`, { amount: formatEuros(cutEur) }),
    body: [listing.zoneName, formatArea(listing.areaM2), formatEuros(payload.priceEur)].join(' · '),
    href: 'priceEur' in listing ? getListingHref(listing.id) : '/alerts',
  };
}

function describeMessage({ body, event, kind, warning }: UnreadChat['lastMessage']): string {
  if (event) return t(`chat:event.${event}.other`);
  if (kind === 'document') return t('documentShared');
  // A suspected scam is shown only in the thread, beside its warning.
  return warning ? t('openToRead') : truncate(body, { length: MAX_BODY_LENGTH });
}

function describeChat({ id, counterpart, lastMessage, role }: UnreadChat): Content {
  const roleName = t(role === 'buyer' ? 'chat:counterpart.seller' : 'chat:counterpart.buyer');
  const title = counterpart?.displayName ?? roleName;
  return { id, title, body: describeMessage(lastMessage), href: `/chats/${id}` };
}

function summarizeChannel(channelId: ChannelId, contents: Content[]): Content {
  return {
    id: channelId,
    title: t(`summary.${channelId}`, { count: contents.length }),
    body: t('openToRead'),
    href: `/${channelId}`,
  };
}

function buildChannelNotifications(
  channelId: ChannelId,
  contents: Content[],
  isPrivate: boolean,
): LocalNotification[] {
  if (contents.length === 0) return [];
  const summary = summarizeChannel(channelId, contents);
  let shownContents = contents;
  if (isPrivate && contents.length === 1) {
    shownContents = contents.map(({ id, href }) => ({ ...summary, id, href }));
  } else if (isPrivate || contents.length > MAX_SEPARATE_COUNT) {
    shownContents = [summary];
  }
  return shownContents.map(({ id, ...content }) => ({
    ...content,
    id: `${NOTIFICATION_ID_PREFIX}${id}`,
    channelId,
  }));
}

/** With `isPrivate`, the text holds a count and no name, address, figure or message. */
export function buildNotifications(
  { alerts, chats }: Activity,
  isPrivate: boolean,
): LocalNotification[] {
  const alertContents = alerts
    .map(describeAlert)
    .map((content) => ({ ...content, href: buildAlertLink(content.href, content.id) }));
  return [
    ...buildChannelNotifications('alerts', alertContents, isPrivate),
    ...buildChannelNotifications('chats', chats.map(describeChat), isPrivate),
  ];
}
