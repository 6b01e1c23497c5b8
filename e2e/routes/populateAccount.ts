import { randomUUID } from 'node:crypto';

import moment from 'moment';

import { createAccount, type Account } from '../support/accounts';
import { simulateValueChange } from '../support/alerts';
import { createBill } from '../support/bills';
import { openChat, sendChatMessage } from '../support/chats';
import { setCoinBalance } from '../support/coins';
import { createEntry } from '../support/entries';
import { createHome } from '../support/homes';
import { createPublishedListing } from '../support/listings';
import { makeModerator, verifyAccount } from '../support/passport';

const DETAILS = {
  propertyType: 'apartment',
  rooms: 3,
  bathrooms: 1,
  floor: 4,
  lift: true,
  year: 1958,
  condition: 'good',
  balcony: true,
  cellar: true,
  energyClass: 'E',
  energyPerformanceIndex: 142.5,
};
const OWNERSHIP = {
  purchasePriceEur: 252_000,
  purchaseDate: '2021-06-15',
  cadastralIncomeEur: 900,
  cadastralCategory: 'A/3',
  isMainResidence: false,
};
const MORTGAGE = { principal: 160_000, annualRatePct: 3, termMonths: 300, startDate: '2021-06-15' };
const QUARTERLY_BILLS = [
  { category: 'gas', amounts: [236.4, 88.1, 52.3, 187.45], unit: 'Smc', unitPrice: 1.32 },
  { category: 'electricity', amounts: [162.3, 148.6, 221.8, 159.5], unit: 'kWh', unitPrice: 0.35 },
  { category: 'building', amounts: [255, 255, 255, 255] },
];

export async function createVerifiedAccount(displayName: string) {
  const account = await createAccount();
  await account.callApi('PATCH', '/me', { displayName });
  await verifyAccount(account);
  return account;
}

/** Adds the bills of the last twelve months, and returns the first. */
async function addBills(account: Account, homeId: string) {
  const bills = [];
  for (const { category, amounts, unit, unitPrice } of QUARTERLY_BILLS) {
    for (const [index, amount] of amounts.entries()) {
      const start = moment().subtract(12 - 3 * index, 'months');
      const bill = await createBill(account, homeId, {
        category,
        amount,
        periodStart: start.format('YYYY-MM-01'),
        periodEnd: start.add(2, 'months').endOf('month').format('YYYY-MM-DD'),
        consumption: unitPrice && Math.round(amount / unitPrice),
        unit,
      });
      bills.push(bill);
    }
  }
  return bills[0];
}

async function addRentedHome(account: Account) {
  const { id: homeId } = await createHome(account, { ...DETAILS, ...OWNERSHIP });
  await account.callApi('PUT', `/homes/${homeId}/mortgage`, MORTGAGE);
  const bill = await addBills(account, homeId);
  const date = moment().subtract(10, 'months').format('YYYY-MM-05');
  await createEntry(account, homeId, { category: 'insurance', amount: 210, date });
  const rent = { category: 'rent', amount: 1150, date, recurrence: 'monthly' };
  const entry = await createEntry(account, homeId, rent);
  await simulateValueChange(account, homeId);
  return { homeId, billId: bill.id, entryId: entry.id };
}

async function addHomeSearch(account: Account) {
  const seller = await createVerifiedAccount('Maria Vittoria Colonna di Paliano');
  const filters = { maxPriceEur: 350_000, minRooms: 3, amenities: ['lift', 'balcony'] };
  // With `alert`, the listings of concurrent tests would raise toasts over the screenshots.
  const search = { id: randomUUID(), name: 'Vicino al lavoro', alert: false, filters };
  await account.callApi('POST', '/saved-searches', search);
  const listing = await createPublishedListing(seller, { home: DETAILS, hasPhotos: true });
  await account.callApi('POST', '/favourites', { id: listing.id });
  await seller.callApi('PATCH', `/listings/${listing.id}`, { priceEur: listing.priceEur - 9000 });
  const { id: threadId } = await openChat(account, listing.id);
  await sendChatMessage(account, threadId, 'Buongiorno! Potrei vederla sabato?');
  await sendChatMessage(seller, threadId, 'Certo, va bene alle 10:30?');
  return { listingId: listing.id, threadId };
}

/** Makes `account` an owner, seller, buyer and moderator, and returns its route parameters. */
export async function populateAccount(account: Account) {
  await account.callApi('PATCH', '/me', { displayName: 'Giulia Bianchi' });
  await verifyAccount(account);
  await makeModerator(account);
  await setCoinBalance(account, 40);
  const homeParameters = await addRentedHome(account);
  const { homeId: listedHomeId } = await createPublishedListing(account, {
    home: { ...DETAILS, address: 'Via delle Sette Chiese 58', areaM2: 55, hasNoMortgage: true },
  });
  return { ...homeParameters, ...(await addHomeSearch(account)), listedHomeId };
}
