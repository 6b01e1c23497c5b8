import { screen } from '@testing-library/react-native';

import { serveCoins } from '@test/coinFixtures';
import { buildAppraisal, buildHome } from '@test/homeFixtures';
import { advanceTime, createFakeServer, pressButton, renderScreen } from '@test/index';

import { AppraisalBar } from './AppraisalBar';
import { ComparableList } from './ComparableList';

const COMPARABLE = {
  street: 'Via Macerata',
  distanceMeters: 250,
  priceEur: 300_000,
  areaM2: 80,
  rooms: 3,
  isSold: true,
};

function buildAppraisedHome(comparableCount) {
  const comparables = Array(comparableCount).fill(COMPARABLE);
  return buildHome({ valuation: buildAppraisal({ comparables }) });
}

async function openCostSheet(home, count) {
  const server = createFakeServer().on('GET /homes/:id/comparables/count', { count });
  serveCoins(server, { balance: 5 });
  await renderScreen(<AppraisalBar home={home} />, { server });
  await advanceTime(100);
  await pressButton('Refresh appraisal (3 coins)');
}

describe('the cost sheet', () => {
  test.each([
    [0, /No listing nearby can be compared yet/],
    [4, /compared with 4 listings within 1\skm/],
  ])('states a count of %i before payment', async (count, expectedText) => {
    await openCostSheet(buildHome(), count);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not predict the same value when the count has changed', async () => {
    await openCostSheet(buildAppraisedHome(1), 4);

    expect(screen.getByText(/4 listings/)).not.toHaveTextContent(/same value/);
  });
});

describe('the list', () => {
  test('shows the facts and distance of a comparable', async () => {
    await renderScreen(<ComparableList home={buildAppraisedHome(1)} />);

    expect(screen.getByText('80 m² · 3 rooms · 250 m away')).toBeOnTheScreen();
    expect(screen.getByText('€3,750/m²')).toBeOnTheScreen();
    expect(screen.getByText('Sold')).toBeOnTheScreen();
  });

  test('expands from the nearest three', async () => {
    await renderScreen(<ComparableList home={buildAppraisedHome(5)} />);
    expect(screen.getAllByText('Via Macerata')).toHaveLength(3);

    await pressButton('Show all 5');

    expect(screen.getAllByText('Via Macerata')).toHaveLength(5);
  });
});
