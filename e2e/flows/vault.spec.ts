import { readFile } from 'node:fs/promises';

import { createAccount, storeSession } from '../support/accounts';
import { buildPdfFile, importDocument } from '../support/documents';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { setUpVault, unlockVault } from '../support/vault';

test('the recovery code gives a new phone identical bytes', async ({ page, browser, account }) => {
  const { id } = await createHome(account);
  const file = await buildPdfFile('Atto di compravendita');
  const recoveryCode = await setUpVault(page);
  await page.goto(`/homes/${id}?section=documents`);
  await importDocument(page, file);
  await expect
    .poll(() => account.callApi('GET', `/homes/${id}/documents`))
    .toMatchObject({ items: [{ contentUrl: expect.any(String) }] });

  const newPage = await browser.newPage();
  await storeSession(newPage, await createAccount(account.email, 'Pixel 9'));
  await newPage.goto(`/homes/${id}?section=documents`);
  await expect(newPage.getByText('Your vault is locked')).toBeVisible();
  await newPage.getByRole('button', { name: /Deed of purchase/ }).click();
  await unlockVault(newPage, recoveryCode.toLowerCase());

  const downloadPromise = newPage.waitForEvent(
    'download',
    (download) => download.suggestedFilename() === 'Deed of purchase.pdf',
  );
  await newPage.getByRole('button', { name: 'Export a copy' }).click();
  expect(await readFile(await (await downloadPromise).path())).toEqual(file.buffer);
  await newPage.close();
});
