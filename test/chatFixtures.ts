import { TEST_USER } from './fakeServer';

export const SELLER_ID = 'seller-1';

export function buildMessage(sequenceNumber, fields = {}) {
  return {
    id: `message-${sequenceNumber}`,
    threadId: 'thread-1',
    sequenceNumber,
    senderId: SELLER_ID,
    kind: 'text',
    body: `Text ${sequenceNumber}`,
    share: null,
    warning: null,
    event: null,
    subjectId: null,
    sentAt: '2026-03-16T12:00:00Z',
    ...fields,
  };
}

/** A thread in which the test user is the buyer. */
export function buildChat(fields = {}) {
  return {
    id: 'thread-1',
    role: 'buyer',
    listingId: 'listing-1',
    buyerId: TEST_USER.id,
    sellerId: SELLER_ID,
    listing: {
      id: 'listing-1',
      status: 'active',
      zoneName: 'Pigneto',
      areaM2: 75,
      priceEur: 236_000,
      coverPhoto: null,
    },
    counterpart: { id: SELLER_ID, displayName: 'Marco Conti', isVerified: true, publicKey: null },
    lastMessage: buildMessage(1),
    lastActivityAt: '2026-03-16T12:00:00Z',
    unreadCount: 0,
    readSequenceNumber: 1,
    counterpartReadSequenceNumber: 0,
    isBlockedByMe: false,
    readOnlyReason: null,
    ...fields,
  };
}

export function buildEventMessage(sequenceNumber, event, subjectId = 'visit-1') {
  return buildMessage(sequenceNumber, { kind: 'event', body: '', event, subjectId });
}

/** A proposal of the seller, for 10:30 and 15:00 in Rome. */
export function buildVisit(fields = {}) {
  return {
    id: 'visit-1',
    threadId: 'thread-1',
    proposerId: SELLER_ID,
    status: 'proposed',
    proposedTimes: ['2099-01-10T09:30:00Z', '2099-01-10T14:00:00Z'],
    startsAt: null,
    endsAt: null,
    location: null,
    createdAt: '2026-03-16T12:00:00Z',
    ...fields,
  };
}

export const CONFIRMED_VISIT_FIELDS = {
  status: 'confirmed',
  startsAt: '2099-01-10T09:30:00Z',
  endsAt: '2099-01-10T10:00:00Z',
  location: { address: 'Via del Pigneto 12', lat: 41.889, lng: 12.527 },
};
