import uniqueId from 'lodash/uniqueId';

import { createFakeServer } from './fakeServer';
import { buildHome } from './homeFixtures';
import { TAX_RATES } from './taxFixtures';

export function buildEntry(overrides = {}) {
  return {
    id: uniqueId('entry-'),
    homeId: 'home-1',
    category: 'maintenance',
    label: null,
    amount: 120,
    date: '2026-03-05',
    recurrence: null,
    endDate: null,
    createdAt: '2026-03-05T09:00:00Z',
    ...overrides,
  };
}

/** A fake server with every source of one home's income statement. */
export function createStatementServer({ home = buildHome(), bills = [], entries = [] } = {}) {
  return createFakeServer()
    .on('GET /homes', { items: [home], nextCursor: null })
    .on('GET /tax-rates', TAX_RATES)
    .on('GET /homes/:homeId/bills', { items: bills, nextCursor: null })
    .on('GET /homes/:homeId/entries', { items: entries, nextCursor: null })
    .on('POST /homes/:homeId/entries', ({ body }) => buildEntry(body))
    .on('PATCH /homes/:homeId/entries/:id', ({ params, body }) => ({
      ...entries.find(({ id }) => id === params.id),
      ...body,
    }))
    .on('DELETE /homes/:homeId/entries/:id', null);
}
