import { createFormatter } from '@/format';
import { buildHome, buildMortgage } from '@test/homeFixtures';
import { TAX_RATES } from '@test/taxFixtures';

import { completePrefill } from './completePrefill';
import { computeProceeds } from './proceeds';
import { buildFormValues, parseSale } from './schema';

const SALE = {
  price: 300_000,
  debt: 100_000,
  sellingCosts: 1000,
  sharePct: 100,
  acquisition: 'purchase',
  wasMainResidence: false,
  purchaseDate: '2024-03-01',
  purchasePrice: 240_000,
  deductibleCosts: 10_000,
  superbonusEndDate: null,
  taxRatePct: null,
};

function computeSale(overrides = {}) {
  return computeProceeds({ ...SALE, ...overrides }, '2027-01-10', TAX_RATES.capitalGains);
}

describe('capital gains tax', () => {
  test.each(['purchase', 'gift'])(
    'is 26%% of the gain within five years of a %s',
    (acquisition) => {
      expect(computeSale({ acquisition })).toMatchObject({
        tax: { gain: 50_000, amount: 13_000, exemptFrom: '2029-03-02' },
        sellerAmount: 186_000,
      });
    },
  );

  test.each([
    [{ acquisition: 'inheritance', superbonusEndDate: '2023-01-01' }, 'inherited'],
    [{ wasMainResidence: true, superbonusEndDate: '2023-01-01' }, 'mainResidence'],
    [{ purchaseDate: '2022-01-10' }, 'due'],
    [{ purchaseDate: '2022-01-09' }, 'periodElapsed'],
    [{ purchasePrice: 295_000 }, 'noGain'],
    [{ purchaseDate: null }, 'missingDate'],
    [{ purchasePrice: null }, 'missingPrice'],
    [{ purchaseDate: null, superbonusEndDate: '2023-01-01' }, 'due'],
  ])('with %o is %s', (overrides, expected) => {
    expect(computeSale(overrides).tax.status).toBe(expected);
  });

  test('applies for ten years after Superbonus works', () => {
    const { tax } = computeSale({ purchaseDate: '2005-01-01', superbonusEndDate: '2022-06-30' });

    expect(tax).toMatchObject({ amount: 13_000, exemptFrom: '2032-07-01' });
  });

  test('uses the seller’s own rate instead of the flat rate', () => {
    expect(computeSale({ taxRatePct: 23 }).tax.amount).toBe(11_500);
  });
});

test('a debt above the price gives negative proceeds', () => {
  expect(computeSale({ debt: 320_000 }).sellerAmount).toBe(-34_000);
});

test('a co-owner keeps their share', () => {
  expect(computeSale({ sharePct: 25 })).toMatchObject({
    sellerAmount: 46_500,
    coOwnersAmount: 139_500,
  });
});

describe('the form', () => {
  const home = buildHome({ mortgage: buildMortgage({ startDate: '2999-01-01' }) });
  const listing = { id: 'listing-1', homeId: home.id, priceEur: 310_000, status: 'active' };

  function buildValues(prefill, listings) {
    return buildFormValues(completePrefill(prefill, [home], listings), createFormatter('en'));
  }

  test.each([
    ['active', '310,000'],
    ['withdrawn', '296,000'],
  ])('of a home whose listing is %s starts at %s', (status, expected) => {
    expect(buildValues({ home }, [{ ...listing, status }]).price).toBe(expected);
  });

  test('of the seller’s listing has the debt of its home', () => {
    expect(buildValues({ listing }, [listing]).debt).toBe('200,000');
  });

  test('ignores invalid text in a hidden field', () => {
    const values = { ...buildValues({ home }, []), purchasePrice: 'abc', wasMainResidence: true };

    expect(parseSale(values)).toMatchObject({ price: 296_000 });
  });
});
