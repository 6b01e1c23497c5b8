import { buildEventMessage } from '@test/chatFixtures';

import { getCardMessageIds } from './events';

test.each([
  [['visit_proposed', 'visit_confirmed', 'visit_rescheduled'], [2]],
  [
    ['visit_proposed', 'visit_cancelled', 'visit_proposed'],
    [1, 2],
  ],
  [
    ['visit_confirmed', 'offer_made', 'offer_countered'],
    [0, 2],
  ],
  [
    ['offer_accepted', 'sale_cancelled', 'offer_made', 'offer_accepted', 'sale_advanced'],
    [0, 3, 4],
  ],
])('of %j, the events at %j draw a card', (events, expectedIndexes) => {
  const messages = events.map((event, index) => buildEventMessage(index, event)).reverse();

  expect(getCardMessageIds(messages)).toEqual(
    new Set(expectedIndexes.map((index) => `message-${index}`)),
  );
});
