import { buildNegotiation, buildOffer, buildSale } from '@test/saleFixtures';

import { getNextAction, getStage } from './saleRules';

const CONFIRMED_AT = '2026-03-17T12:00:00Z';

test.each([
  ['a new thread', {}, false, 'contact'],
  ['a visit', {}, true, 'visit'],
  ['an open offer without a visit', { offers: [buildOffer()] }, false, 'offer'],
  ['an expired offer', { offers: [buildOffer({ expiresAt: '2020-01-01' })] }, true, 'visit'],
  ['a new sale', { sales: [buildSale()] }, true, 'contract'],
  ['a signed contract', { sales: [buildSale({}, 2)] }, true, 'deed'],
  ['a completed sale', { sales: [buildSale({ status: 'completed' }, 3)] }, true, 'deed'],
  ['a cancelled sale', { sales: [buildSale({ status: 'cancelled' }, 2)] }, true, 'visit'],
])('gets the stage of %s', (_description, fields, hasVisit, expectedStage) => {
  expect(getStage(buildNegotiation(fields), hasVisit, Date.now())).toBe(expectedStage);
});

test.each([
  ['provideDocuments', {}, {}],
  ['planDate', { checklist: [] }, {}],
  ['sign', { checklist: [] }, { plannedOn: '2026-04-01' }],
  ['confirm', {}, { sellerConfirmedAt: CONFIRMED_AT }],
  ['wait', {}, { buyerConfirmedAt: CONFIRMED_AT }],
])('the buyer’s next action is %s', (expectedAction, saleFields, stepFields) => {
  const sale = buildSale(saleFields);

  expect(getNextAction(sale, { ...sale.steps[0], ...stepFields }, 'buyer')).toBe(expectedAction);
});
