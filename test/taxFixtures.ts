/** The response of `GET /tax-rates`. */
export const TAX_RATES = {
  imu: {
    source: 'L. 160/2019',
    revaluationPct: 5,
    multiplier: 160,
    luxuryCategories: ['A/1', 'A/8', 'A/9'],
    mainResidenceCredit: 200,
    municipalRates: [
      {
        cityId: 'H501',
        year: 2025,
        source: 'Roma Capitale, delibera 182 del 19/12/2024',
        standardRatePct: 1.14,
        mainResidenceRatePct: 0.6,
      },
    ],
  },
  purchase: {
    year: 2026,
    source: 'D.Lgs. 23/2011, art. 10',
    firstHome: { registrationRatePct: 2, cadastralMultiplier: 115.5, loanTaxRatePct: 0.25 },
    otherHome: { registrationRatePct: 9, cadastralMultiplier: 126, loanTaxRatePct: 2 },
    luxuryCategories: ['A/1', 'A/8', 'A/9'],
    minimumRegistrationTax: 1000,
    fixedTaxes: 100,
  },
  capitalGains: {
    year: 2026,
    source: 'DPR 917/1986, art. 67',
    flatRatePct: 26,
    taxableYears: 5,
    superbonusTaxableYears: 10,
  },
  notary: { year: 2025, source: 'money.it', saleDeedFee: 2700, loanDeedFee: 1800 },
  agency: { year: 2026, source: 'money.it', commissionPct: 3, vatPct: 22 },
};
