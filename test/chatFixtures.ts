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
