import { fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { buildHome, buildUncoveredHome, buildValuation } from '@test/homeFixtures';

import { ValueSection } from './ValueSection';

jest.useFakeTimers();

async function renderSection(home, props = {}) {
  const onEditDetails = jest.fn();
  await renderAsync(<ValueSection home={home} onEditDetails={onEditDetails} {...props} />);
  return { onEditDetails };
}

function buildHomeWithFactor(features, name, deltaPct) {
  return buildHome({ ...features, valuation: buildValuation({ factors: [{ name, deltaPct }] }) });
}

describe('estimate', () => {
  test('shows the value with its range', async () => {
    await renderSection(buildHome());

    expect(screen.getByLabelText('€296,000')).toBeOnTheScreen();
    expect(screen.getByText('Likely between €237,000 and €370,000')).toBeOnTheScreen();
  });

  test('names the source and the semester', async () => {
    await renderSection(buildHome());

    expect(screen.getByText(/Agenzia Entrate - OMI, 1st half of 2026/)).toBeOnTheScreen();
  });
});

describe('history', () => {
  test('choosing a period shows the change over it', async () => {
    const oldestPoint = { date: '2016-06-30', value: 250_000, isReconstructed: true };
    await renderSection(buildHome({ valueHistory: [oldestPoint, ...buildHome().valueHistory] }));
    expect(screen.getByText('+€46,000 (+18.4%) since June 2016')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('radio', { name: '1 year' }));

    expect(screen.getByText('+€22,000 (+8.0%) since June 2025')).toBeOnTheScreen();
  });

  test('reconstructed values are labelled', async () => {
    await renderSection(buildHome());

    expect(screen.getByText(/reconstructed/)).toBeOnTheScreen();
  });

  test('a history of recorded values has no such label', async () => {
    const valueHistory = buildHome().valueHistory.map((point) => ({
      ...point,
      isReconstructed: false,
    }));
    await renderSection(buildHome({ valueHistory }));

    expect(screen.queryByText(/reconstructed/)).not.toBeOnTheScreen();
  });

  test('a single value gets an explanation instead of a chart', async () => {
    await renderSection(buildHome({ valueHistory: buildHome().valueHistory.slice(-1) }));

    expect(screen.queryByRole('adjustable')).not.toBeOnTheScreen();
    expect(screen.getByText(/no earlier prices/)).toBeOnTheScreen();
  });
});

describe('factors', () => {
  test('the zone base shows its arithmetic', async () => {
    await renderSection(buildHome());

    expect(screen.getByText('80 m² × €3,700/m²')).toBeOnTheScreen();
  });

  test.each([
    [{ floor: 4 }, 'floor', 5, '4th floor: +5.0%. More light and less street noise'],
    [{ floor: 0 }, 'floor', -8.2, 'Ground floor: −8.2%. Less light and less privacy'],
    [{ lift: false }, 'lift', -9.1, 'No lift: −9.1%. Stairs put many buyers off'],
    [{ lift: true }, 'lift', 0.7, 'With a lift: +0.7%. No stairs to climb'],
    [
      { energyClass: 'G' },
      'energy',
      -1.4,
      'Energy class G: −1.4%. Higher bills than similar homes',
    ],
    [{ year: 2018 }, 'year', 13.9, 'Built in 2018: +13.9%. Buildings of this period sell for more'],
    [{ year: 1950 }, 'year', -2, 'Built in 1950: −2.0%. Buildings of this period sell for less'],
  ])('%j is explained', async (features, name, deltaPct, expected) => {
    await renderSection(buildHomeWithFactor(features, name, deltaPct));

    expect(screen.getByLabelText(expected)).toBeOnTheScreen();
  });

  test('factors that round to zero share one row', async () => {
    const factors = [
      { name: 'rooms', deltaPct: -0.02 },
      { name: 'condition', deltaPct: 0 },
    ];
    await renderSection(
      buildHome({ rooms: 3, condition: 'good', valuation: buildValuation({ factors }) }),
    );

    expect(
      screen.getByLabelText('No effect on the estimate: 0.0%. 3 rooms · Good condition'),
    ).toBeOnTheScreen();
  });

  test('an unsynced edit is not paired with the previous factor', async () => {
    await renderSection(buildHomeWithFactor({ floor: 0 }, 'floor', 5), { isSyncPending: true });

    expect(screen.getByLabelText(/^Floor: \+5.0%/)).toBeOnTheScreen();
    expect(screen.getByText(/changes have synced/)).toBeOnTheScreen();
  });
});

describe('invitation to add details', () => {
  test('opens the editor', async () => {
    const { onEditDetails } = await renderSection(buildHome());

    fireEvent.press(screen.getByRole('button', { name: 'Add details' }));

    expect(onEditDetails).toHaveBeenCalledTimes(1);
  });

  test.each([{ floor: 0 }, { propertyType: 'house' }])(
    'omits the floor for %j',
    async (features) => {
      await renderSection(buildHome({ ...features, bathrooms: 1, year: 1960 }));

      expect(screen.getByText(/Add the condition and energy class/)).toBeOnTheScreen();
    },
  );

  test('is absent when most details are known', async () => {
    await renderSection(buildHome({ floor: 2, condition: 'good', bathrooms: 1, year: 1960 }));

    expect(screen.queryByText('Add details')).not.toBeOnTheScreen();
  });
});

describe('without a valuation', () => {
  test.each([
    [{ lat: 40.84 }, 'Valuation not yet available in this city'],
    [{ lat: null }, /couldn’t place this address/],
    [
      { lat: 41.9, noValuationReason: 'zone_without_quotation' },
      'No official prices for this zone',
    ],
    [{ noValuationReason: null }, 'Your estimate is on its way'],
  ])('%j shows a dash and "%s"', async (overrides, expected) => {
    await renderSection(buildUncoveredHome(overrides));

    expect(screen.getByText('—')).toBeOnTheScreen();
    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
