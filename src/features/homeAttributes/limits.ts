/** The upper limit of a price or a loan in a form. */
export const MAX_AMOUNT_EUR = 100_000_000;

/** An asking price or an offer, in euros. */
export const PRICE_RULES = { kind: 'amount', min: 1000, max: MAX_AMOUNT_EUR } as const;

/** A floor area, in m². */
export const AREA_RULES = { kind: 'measure', min: 15, max: 2000 } as const;

/** An energy performance index, in kWh/m² a year. */
export const ENERGY_INDEX_RULES = { kind: 'rate', max: 2000 } as const;
