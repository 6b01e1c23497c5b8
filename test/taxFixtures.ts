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
};
