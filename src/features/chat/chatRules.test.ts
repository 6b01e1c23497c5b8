import { buildChat, buildMessage, SELLER_ID } from '@test/chatFixtures';

import { applyMessage, applyReadMark } from './chatRules';
import { buildTimeline } from './timeline';

const USER_ID = 'buyer-1';

function buildItems(messages, unsentMessages = []) {
  return buildTimeline({ chat: buildChat(), messages, unsentMessages, userId: USER_ID });
}

test('a message that arrives twice counts as unread once', () => {
  const chat = applyMessage(buildChat(), buildMessage(2), USER_ID);

  expect(applyMessage(chat, buildMessage(2), USER_ID).unreadCount).toBe(1);
});

test('an own message is not unread', () => {
  const message = buildMessage(2, { senderId: USER_ID });

  expect(applyMessage(buildChat(), message, USER_ID).unreadCount).toBe(0);
});

test('a message after the read mark stays unread', () => {
  const chat = buildChat({ lastMessage: buildMessage(4), unreadCount: 3 });

  expect(applyReadMark(chat, { userId: USER_ID, sequenceNumber: 3 }, USER_ID).unreadCount).toBe(1);
});

test('a late read mark does not move the read position back', () => {
  const chat = buildChat({ counterpartReadSequenceNumber: 5 });

  expect(applyReadMark(chat, { userId: SELLER_ID, sequenceNumber: 2 }, USER_ID)).toEqual(chat);
});

test('a queued message that the server already has is listed once', () => {
  const message = buildMessage(1, { senderId: USER_ID });

  const items = buildItems([message], [{ input: { id: message.id }, status: 'delayed' }]);

  expect(items).toMatchObject([{ status: 'sent' }]);
});

test('only the first message of each day starts a day', () => {
  const messages = [
    buildMessage(3, { sentAt: '2026-03-17T12:00:00Z' }),
    buildMessage(2),
    buildMessage(1),
  ];

  expect(buildItems(messages).map((item) => item.isFirstOfDay)).toEqual([true, false, true]);
});

test('a payment warning is shown to the recipient only', () => {
  const messages = [
    buildMessage(2, { warning: 'iban', senderId: USER_ID }),
    buildMessage(1, { warning: 'iban' }),
  ];

  expect(buildItems(messages).map((item) => item.warning)).toEqual(['iban', null]);
});
