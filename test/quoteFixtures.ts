import { serveCoins } from './coinFixtures';
import { createFakeServer } from './fakeServer';
import { buildHome } from './homeFixtures';

export function buildQuote(overrides = {}) {
  const line = {
    code: 'A20.01.13.a.2',
    label: { en: 'Washable acrylic paint', it: 'Pittura lavabile acrilica' },
    quantity: 200,
    unit: 'm2',
    unitPrice: 12.17,
    amount: 2434,
  };
  const note = { en: 'Walls and ceilings.', it: 'Pareti e soffitti.' };
  return {
    id: 'quote-1',
    homeId: 'home-1',
    createdAt: '2026-12-10T09:00:00Z',
    plan: {
      areaM2: 80,
      rooms: 3,
      bathrooms: 1,
      includesKitchen: true,
      works: ['painting'],
      finish: 'standard',
    },
    groups: [{ name: 'painting', note, lines: [line], amount: 2434 }],
    worksAmount: 2434,
    fees: 0,
    vat: [{ rate: 0.1, taxableAmount: 2434, amount: 243.4 }],
    total: 2677.4,
    low: 2300,
    high: 3300,
    addedValue: {
      amount: 1700,
      currentValue: 300_000,
      fullRenovationGain: 0.114,
      renovatedShare: 0.05,
    },
    areaNote: { en: 'Floor area is 85%.', it: 'Superficie netta: 85%.' },
    publisher: 'Regione Lazio',
    edition: '2023',
    ...overrides,
  };
}

export function createQuoteServer({ homes = [buildHome()], quotes = [] } = {}) {
  return serveCoins(createFakeServer())
    .on('GET /homes', { items: homes, nextCursor: null })
    .on('GET /homes/:homeId/renovation-quotes', { items: quotes, nextCursor: null });
}
