import { screen } from '@testing-library/react-native';

import { buildHome, buildMortgage, buildValuation } from '@test/homeFixtures';
import { pressButton, renderScreen } from '@test/index';

import { EquityCard } from './EquityCard';

function renderCard(overrides = {}) {
  jest.useFakeTimers({ now: new Date('2027-01-10T12:00:00Z') });
  const valuation = buildValuation({ value: 306_000 });
  return renderScreen(
    <EquityCard home={buildHome({ valuation, mortgage: buildMortgage(), ...overrides })} />,
  );
}

test.each([
  ['a mortgage', {}, ['€134,989', '44%', '€171,011 of mortgage left']],
  [
    'no mortgage',
    { mortgage: null, hasNoMortgage: true },
    ['€306,000', '100%', 'No mortgage on this home'],
  ],
  ['no valuation', { valuation: null }, [/no estimate yet/, '€171,011 of mortgage left']],
  [
    'negative equity',
    { valuation: buildValuation({ value: 150_000 }) },
    ['−€21,011', '0%', /You owe more/],
  ],
  [
    'a repaid mortgage',
    { mortgage: buildMortgage({ termMonths: 12 }) },
    ['100%', 'Paid off on 8 Jan 2023'],
  ],
  ['a small debt', { mortgage: buildMortgage({ principal: 500 }) }, ['99%']],
])('the card describes a home with %s', async (_name, overrides, expectedTexts) => {
  await renderCard(overrides);

  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('the payment row opens the mortgage', async () => {
  await renderCard();

  await pressButton('€948.42 a month · 3% · 240 to go');

  expect(screen).toHavePathname('/homes/home-1/mortgage');
});

test('"I have none" saves the answer', async () => {
  const { server } = await renderCard({ mortgage: null });

  await pressButton('I have none');

  expect(server.getRequests('PATCH /homes/:id')[0].body).toEqual({ hasNoMortgage: true });
});
