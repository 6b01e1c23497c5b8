const COSTS = { appraisal: 3, bill: 2, renovation: 3, listing: 2 };
const PACKS = [
  { productId: 'coins_10', coinCount: 10, priceEur: 2.99 },
  { productId: 'coins_30', coinCount: 30, priceEur: 6.99 },
];

/** A running appraisal of `home-1`. */
export function createJob(overrides = {}) {
  return {
    id: 'job-1',
    kind: 'appraisal',
    homeId: 'home-1',
    status: 'running',
    cost: COSTS[overrides.kind ?? 'appraisal'],
    revision: 1,
    progress: 0,
    stage: null,
    partialResult: null,
    result: null,
    errorCode: null,
    isAcknowledged: false,
    createdAt: '2027-01-08T10:00:00Z',
    expiresAt: '2027-01-08T10:02:00Z',
    ...overrides,
  };
}

/** Adds a wallet that purchases credit, and an empty job list, to `server`, and returns it. */
export function serveCoins(server, { balance = 5, reserved = 0, costs = {} } = {}) {
  return server
    .on('GET /coins', () => ({
      balance,
      reserved,
      available: balance - reserved,
      costs: { ...COSTS, ...costs },
    }))
    .on('GET /coins/packs', { items: PACKS, stores: ['app_store', 'google_play'] })
    .on('GET /coins/transactions', { items: [], nextCursor: null })
    .on('POST /coins/purchases', ({ body }) => {
      const { coinCount } = PACKS.find(({ productId }) => productId === body.productId);
      balance += coinCount;
      return { coinCount, balance };
    })
    .on('GET /ai/jobs', { items: [], nextCursor: null })
    .on('POST /ai/jobs/:id/acknowledge', null);
}
