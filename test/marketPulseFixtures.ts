function buildTrend(name, medianEurM2, growthPct) {
  const history = [
    { semester: '2025/2', medianEurM2: medianEurM2 * 0.75 },
    { semester: '2026/1', medianEurM2 },
  ];
  return { name, semester: '2026/1', medianEurM2, growthPct, history };
}

export function buildPulse(overrides = {}) {
  return {
    zone: buildTrend('Pigneto', 4000, 2.5),
    city: buildTrend('Roma', 2800, -1),
    newMatchCount: 3,
    ...overrides,
  };
}

export function buildSnapshotInputs(overrides = {}) {
  return {
    pulse: buildPulse(),
    isSignedIn: true,
    isLockEnabled: false,
    language: 'en',
    ...overrides,
  };
}
