import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createAccount, type Account } from '../support/accounts';
import { buildPdfFile, importDocument } from '../support/documents';
import { openBuyerApp, test } from '../support/documentSharing';
import { expect } from '../support/fixtures';
import { createHome } from '../support/homes';
import { API_URL } from '../support/urls';
import { confirmRecoveryCode, setUpVault } from '../support/vault';

function fetchAsAccount({ tokens }: Account, path: string) {
  return fetch(API_URL + path, { headers: { Authorization: `Bearer ${tokens.accessToken}` } });
}

test('only the buyer opens a shared document, byte for byte, until it is revoked', async ({
  page,
  chat,
}) => {
  const { buyer, buyerPage, threadId, homeId } = chat;
  const file = await buildPdfFile('Planimetria catastale');
  await openBuyerApp(chat);
  await setUpVault(page);
  await page.goto(`/homes/${homeId}?section=documents`);
  await importDocument(page, file, 'floor_plan');

  await page.goto(`/chats/${threadId}`);
  await page.getByRole('button', { name: 'Add to the chat' }).click();
  await page.getByRole('button', { name: 'Share a document' }).click();
  await page.getByRole('button', { name: /^Floor plan/ }).click();
  await page.getByRole('button', { name: 'Share for 30 days' }).click();

  await buyerPage.getByRole('button', { name: /^Floor plan/ }).click();
  await confirmRecoveryCode(buyerPage);
  const downloadPromise = buyerPage.waitForEvent('download');
  await buyerPage.getByRole('button', { name: 'Export a copy' }).click();
  const download = await downloadPromise;
  expect(await readFile(await download.path())).toEqual(file.buffer);

  const { items: messages } = await buyer.callApi('GET', `/chats/${threadId}/messages`);
  const contentPath = `/vault/shares/${messages[0].share.id}/content`;
  expect((await fetchAsAccount(buyer, contentPath)).status).toBe(200);
  expect((await fetchAsAccount(await createAccount(), contentPath)).status).toBe(404);

  await page.getByRole('button', { name: /^Revoke access to/ }).click();
  await page.getByRole('button', { name: 'Revoke', exact: true }).click();
  await expect(page.getByText('Access revoked')).toBeVisible();
  await buyerPage.getByRole('button', { name: 'Back to the chat' }).click();
  await expect(buyerPage.getByText('Access revoked')).toBeVisible();
  expect((await fetchAsAccount(buyer, contentPath)).status).toBe(404);
});

test('the database and the storage directory hold no plaintext of a document', async ({
  page,
  account,
}) => {
  const searchStorage = (content: Buffer) =>
    account.callApi('POST', '/dev/storage-search', content);
  const marker = Buffer.from(`%${randomUUID()}`);
  const pdf = await buildPdfFile('Atto di compravendita');
  const home = await createHome(account);
  await setUpVault(page);
  await page.goto(`/homes/${home.id}?section=documents`);

  const uploadPromise = page.waitForResponse((response) => response.request().method() === 'PUT');
  await importDocument(page, { ...pdf, buffer: Buffer.concat([pdf.buffer, marker]) });
  const document = await (await uploadPromise).json();

  expect(await searchStorage(marker)).toEqual({ tableNames: [], filePaths: [] });

  // Positive controls: the same search finds the wrapped key and the ciphertext.
  const ciphertext = await (await fetchAsAccount(account, document.contentUrl)).arrayBuffer();
  const { filePaths } = await searchStorage(Buffer.from(ciphertext));
  const { tableNames } = await searchStorage(Buffer.from(document.wrappedKey, 'base64'));
  expect(filePaths).toEqual([`documents/${document.id}`]);
  expect(tableNames).toEqual(['documents']);
});
