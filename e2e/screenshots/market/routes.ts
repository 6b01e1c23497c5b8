import { createVerifiedAccount } from '../../routes/populateAccount';
import type { RouteGroup } from '../../routes/routeGroup';
import { openChat } from '../../support/chats';
import { runJob } from '../../support/jobs';
import { createPublishedListing } from '../../support/listings';
import { confirmSaleStep, startSale } from '../../support/sales';

export const marketGroup: RouteGroup = {
  name: 'market',
  routes: [
    { name: 'market', path: '/market?mode=buy&view=list', loads: 'screenData' },
    { name: 'market-sell', path: '/market?mode=sell', loads: 'screenData', hasEmptyState: true },
    { name: 'listing', path: '/listings/[listingId]', loads: 'screenData' },
    { name: 'favourites', path: '/favourites', loads: 'screenData', hasEmptyState: true },
    { name: 'saved-searches', path: '/saved-searches', loads: 'screenData', hasEmptyState: true },
    { name: 'match-profile', path: '/match-profile', loads: 'screenData', hasEmptyState: true },
    { name: 'neighbourhood', path: '/tools/neighbourhood?homeId=[homeId]', loads: 'screenData' },
    { name: 'sale', path: '/chats/[saleThreadId]/sale', loads: 'screenData' },
    { name: 'purchased-home', path: '/chats/[saleThreadId]/new-home', loads: 'screenData' },
    { name: 'own-listing', path: '/homes/[listedHomeId]/listing', loads: 'screenData' },
    { name: 'listing-editor', path: '/homes/[listedHomeId]/listing/edit', loads: 'screenData' },
    { name: 'listing-job', path: '/homes/[homeId]/listing/jobs/[draftJobId]' },
  ],

  async addRecords(_page, account, { homeId }) {
    await account.callApi('PUT', '/match-profile', { budgetMax: 350_000, minAreaM2: 70 });
    const draft = { homeId, expectedCost: 2, language: 'it', tone: 'warm' };
    const draftJob = await runJob(account, '/ai/listing', draft);
    const seller = await createVerifiedAccount('Marco Conti');
    const thread = await openChat(account, (await createPublishedListing(seller)).id);
    const salePath = await startSale(seller, account, thread.id);
    for (const kind of ['proposal', 'preliminary_contract', 'deed']) {
      await confirmSaleStep([seller, account], salePath, kind);
    }
    return { draftJobId: draftJob.id, saleThreadId: thread.id };
  },
};
