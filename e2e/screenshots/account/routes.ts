import type { Page } from '@playwright/test';

import { openRoute } from '../../routes/navigation';
import { createVerifiedAccount } from '../../routes/populateAccount';
import type { RouteGroup } from '../../routes/routeGroup';
import { createAccount, storeSession, type Account } from '../../support/accounts';
import { openChat } from '../../support/chats';
import { buildPdfFile, importDocument } from '../../support/documents';
import { createPublishedListing } from '../../support/listings';
import { drawPassportImages, submitPassport } from '../../support/passport';
import { setUpVault } from '../../support/vault';

/** Has a new seller share a floor plan with `buyer`, whose vault is ready. Returns the share's id. */
async function receiveDocument(page: Page, buyer: Account) {
  const seller = await createVerifiedAccount('Marco Conti');
  const listing = await createPublishedListing(seller);
  const thread = await openChat(buyer, listing.id);
  const sellerPage = await page.context().browser()!.newPage({ locale: 'en-GB' });
  await storeSession(sellerPage, seller);
  await setUpVault(sellerPage);
  await openRoute(sellerPage, `/homes/${listing.homeId}?section=documents`);
  const upload = sellerPage.waitForResponse(/\/documents\/.+\/content/);
  await importDocument(sellerPage, await buildPdfFile('Planimetria catastale'), 'floor_plan');
  await upload;
  await openRoute(sellerPage, `/chats/${thread.id}`);
  for (const name of ['Add to the chat', 'Share a document', /^Floor plan/, 'Share for 30 days']) {
    await sellerPage.getByRole('button', { name }).click();
  }
  await sellerPage.getByRole('button', { name: /^Revoke access to/ }).waitFor();
  await sellerPage.close();
  const { items: messages } = await buyer.callApi('GET', `/chats/${thread.id}/messages`);
  return messages[0].share.id;
}

async function suspendNewSeller(moderator: Account) {
  const [seller, reporter] = await Promise.all([
    createVerifiedAccount('Sergio Greco'),
    createAccount(),
  ]);
  const listing = await createPublishedListing(seller);
  await reporter.callApi('POST', '/reports', {
    kind: 'listing',
    targetId: listing.id,
    reason: 'scam',
  });
  const { reports } = await moderator.callApi('GET', '/moderation/queues');
  const { id } = reports.find(({ user }) => user.id === seller.userId);
  await moderator.callApi('POST', `/moderation/reports/${id}/decision`, {
    action: 'suspend_user',
    reason: 'scam',
    note: 'Ha chiesto una caparra prima della visita.',
  });
}

export const accountGroup: RouteGroup = {
  name: 'account',
  routes: [
    { name: 'welcome', path: '/welcome', isSignedOut: true },
    { name: 'sign-in', path: '/sign-in?method=email', isSignedOut: true },
    {
      name: 'sign-in-code',
      path: '/code?method=email&identifier=giulia@example.com',
      isSignedOut: true,
    },
    { name: 'terms', path: '/legal/terms', isSignedOut: true },
    { name: 'privacy', path: '/legal/privacy', isSignedOut: true },
    { name: 'profile', path: '/profile', loads: 'startupData', hasEmptyState: true },
    { name: 'name', path: '/account/name' },
    { name: 'identifier', path: '/account/identifier?method=phone' },
    { name: 'identifier-code', path: '/account/code?method=email&identifier=giulia@example.com' },
    { name: 'devices', path: '/account/devices', loads: 'screenData' },
    { name: 'export', path: '/account/export' },
    { name: 'deletion', path: '/account/delete' },
    { name: 'sources', path: '/sources' },
    { name: 'wallet', path: '/wallet', loads: 'screenData', hasEmptyState: true },
    { name: 'passport', path: '/passport', loads: 'screenData', hasEmptyState: true },
    { name: 'inbox', path: '/chats', loads: 'screenData', hasEmptyState: true },
    { name: 'thread', path: '/chats/[threadId]', loads: 'screenData' },
    { name: 'thread-new', path: '/chats/new?listingId=[listingId]', redirects: true },
    {
      name: 'shared-document',
      path: '/shared-documents/[shareId]',
      loads: 'screenData',
      showsPdf: true,
    },
    { name: 'moderation', path: '/moderation', loads: 'screenData' },
    { name: 'moderation-case', path: '/moderation/cases/[caseId]', loads: 'screenData' },
    { name: 'suspensions', path: '/moderation/suspensions', loads: 'screenData' },
    { name: 'audit-log', path: '/moderation/audit-log', loads: 'screenData' },
    { name: 'not-found', path: '/+not-found' },
  ],

  async addRecords(page, account) {
    const applicant = await createAccount();
    await applicant.callApi('PATCH', '/me', { displayName: 'Elena Marchetti' });
    await submitPassport(applicant, await drawPassportImages(page.context().browser()!));
    await suspendNewSeller(account);
    const { passports } = await account.callApi('GET', '/moderation/queues');
    await setUpVault(page);
    return {
      caseId: passports.find(({ user }) => user.id === applicant.userId).id,
      shareId: await receiveDocument(page, account),
    };
  },
};
