import times from 'lodash/times';

import { addMonths } from '@/format';

import { buildBill } from './billFixtures';
import { buildMessage } from './chatFixtures';
import { buildHome, buildMortgage } from './homeFixtures';

const MESSAGE_INTERVAL_MS = 20 * 60_000;

/** Each home has a cover and a mortgage of 480 months. */
export function buildHomes(homeCount) {
  return times(homeCount, (index) =>
    buildHome({
      id: `home-${index + 1}`,
      address: `Via del Pigneto ${index + 1}`,
      coverPhotoUrl: `/covers/${index + 1}/display`,
      coverThumbnailUrl: `/covers/${index + 1}/thumbnail`,
      mortgage: buildMortgage({ termMonths: 480 }),
    }),
  );
}

/** Gas bills of two months each, over the ten years from 2016. */
export function buildBills(billCount) {
  return times(billCount, (index) =>
    buildBill({
      periodStart: addMonths('2016-01-15', index % 120),
      periodEnd: addMonths('2016-03-14', index % 120),
    }),
  );
}

/** Newest first. */
export function buildMessages(messageCount) {
  return times(messageCount, (index) => {
    const sentAt = new Date(Date.UTC(2026, 0) + index * MESSAGE_INTERVAL_MS).toISOString();
    return buildMessage(index + 1, { sentAt });
  }).reverse();
}
