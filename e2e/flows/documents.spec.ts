import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { renderBillFile } from '../support/billFiles';
import { createBill } from '../support/bills';
import { buildPdfFile, importDocument } from '../support/documents';
import { chooseFile } from '../support/fileDialog';
import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { confirmRecoveryCode, setUpVault } from '../support/vault';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

test('a first scan asks for the recovery code, and its pages open as one PDF', async ({
  page,
  account,
}) => {
  const { id } = await createHome(account);
  const photo = await renderBillFile(page, 'png');
  await page.goto(`/homes/${id}?section=documents`);

  await getButton(page, 'Add: Floor plan').click();
  await confirmRecoveryCode(page);
  await chooseFile(getButton(page, /Scan with the camera/), photo);
  await chooseFile(getButton(page, 'Scan a page'), photo);
  await page.getByAltText('Page 2').waitFor();
  await getButton(page, 'Save document').click();
  await getButton(page, /Floor plan PDF · 2 pages/).click();

  await expect(page.getByRole('document', { name: 'Floor plan' })).toBeVisible();
});

test('an imported PDF is exported byte for byte after a restart', async ({ page, account }) => {
  const { id } = await createHome(account);
  const file = await buildPdfFile('Atto di compravendita');
  await setUpVault(page);
  await page.goto(`/homes/${id}?section=documents`);
  await importDocument(page, file);
  await page.reload();

  await getButton(page, /Deed of purchase PDF/).click();
  const downloadPromise = page.waitForEvent(
    'download',
    (download) => download.suggestedFilename() === 'Deed of purchase.pdf',
  );
  await getButton(page, 'Export a copy').click();

  expect(await readFile(await (await downloadPromise).path())).toEqual(file.buffer);
});

test(
  'deleting a home removes its bills, documents and valuations, and updates the total',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const { id } = await createHome(account);
    const keptHome = await createHome(account, { address: 'Piazza di Spagna 26' });
    const homePath = `/homes/${id}`;
    const fetchDocuments = async () =>
      (await account.callApi('GET', `${homePath}/documents`)).items;
    await createBill(account, id);
    await setUpVault(page);
    await page.goto(`${homePath}?section=documents`);
    await importDocument(page, await buildPdfFile('Atto di compravendita'));
    await expect.poll(fetchDocuments).toMatchObject([{ contentUrl: expect.any(String) }]);
    const [{ contentUrl }] = await fetchDocuments();
    const childPaths = ['bills', 'documents', 'valuations'].map((name) => `${homePath}/${name}`);
    for (const path of childPaths) await account.callApi('GET', path);

    await page.getByRole('tab', { name: 'Home', exact: true }).click();
    await getButton(page, 'Edit home').click();
    await getButton(page, 'Delete home').click();
    await expect(page.getByRole('dialog')).toContainText(/Bills\s*1\s*Documents\s*1/);
    await getButton(page, 'Delete').click();

    await expect(page.getByTestId('portfolio-total')).toHaveText(
      `€${Math.round(keptHome.valuation.value).toLocaleString('en-US')}`,
    );
    await expect
      .poll(() => account.callApi('GET', '/homes'))
      .toMatchObject({ items: [{ id: keptHome.id }] });
    for (const path of [...childPaths, contentUrl]) {
      await expect(account.callApi('GET', path)).rejects.toThrow(/404 Not Found/i);
    }
  },
);
