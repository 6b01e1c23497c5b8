import uniqueId from 'lodash/uniqueId';

export function buildBill(overrides = {}) {
  return {
    id: uniqueId('bill-'),
    homeId: 'home-1',
    category: 'gas',
    amount: 90,
    isCreditNote: false,
    periodStart: '2026-03-01',
    periodEnd: '2026-03-31',
    consumption: null,
    unit: null,
    method: 'manual',
    createdAt: '2026-04-02T09:00:00Z',
    ...overrides,
  };
}
