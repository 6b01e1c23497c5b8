const DAY_MS = 86_400_000;

export function buildOffer(fields = {}) {
  return {
    id: 'offer-1',
    author: 'seller',
    status: 'open',
    amountEur: 231_000,
    hasMortgageCondition: false,
    counteredOfferId: null,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + 3 * DAY_MS).toISOString(),
    ...fields,
  };
}

/** A sale whose first `doneCount` steps are done. */
export function buildSale(fields = {}, doneCount = 0) {
  const steps = ['proposal', 'preliminary_contract', 'deed'].map((kind, index) => {
    const confirmedAt = index < doneCount ? '2026-03-17T12:00:00Z' : null;
    const pendingStatus = index === doneCount ? 'current' : 'upcoming';
    return {
      kind,
      status: confirmedAt ? 'done' : pendingStatus,
      plannedOn: null,
      buyerConfirmedAt: confirmedAt,
      sellerConfirmedAt: confirmedAt,
    };
  });
  const item = { step: 'proposal', documentType: null, isRequiredByLaw: false, isChecked: false };
  return {
    id: 'sale-1',
    offerId: 'offer-1',
    status: 'in_progress',
    priceEur: 231_000,
    hasMortgageCondition: false,
    steps,
    checklist: [
      { ...item, id: 'title_deed', owedBy: 'seller' },
      { ...item, id: 'buyer_identity', owedBy: 'buyer' },
    ],
    createdAt: '2026-03-16T12:00:00Z',
    endedAt: null,
    soldOn: null,
    cancelledBy: null,
    cancellationReason: null,
    buyerHome: null,
    isBuyerHomeAdded: false,
    ...fields,
  };
}

export function buildNegotiation(fields = {}) {
  return { threadId: 'thread-1', offers: [], sales: [], ...fields };
}
