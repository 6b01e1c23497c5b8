import { english } from '../../../src/i18n/en';
import { italian } from '../../../src/i18n/it';
import { renderBillFile } from '../../support/billFiles';
import { denyCamera } from '../../support/camera';
import { buildPdfFile, importDocument, waitForPdfViewer } from '../../support/documents';
import { chooseFile } from '../../support/fileDialog';
import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { setUpVault } from '../../support/vault';

test('documents', async ({ page, account, locale, translate, saveScreenshot }) => {
  test.slow();
  const texts = (locale?.startsWith('it') ? italian : english).documents;
  const getButton = (name: string) => page.getByRole('button', { name });
  const { id } = await createHome(account);
  const photo = await renderBillFile(page, 'png');
  const pdf = await buildPdfFile('Atto di compravendita', 14);
  await setUpVault(page);
  await page.goto(`/homes/${id}?section=documents`);
  await page.getByText(texts.list.emptyTitle).waitFor();

  await getButton(texts.types.deed).click();
  await chooseFile(getButton(texts.source.pdf), { ...pdf, buffer: Buffer.from('text') });
  await page.getByText(texts.pickErrors.unreadable).waitFor();
  await saveScreenshot('documents-02-sources');

  await chooseFile(getButton(texts.source.pdf), pdf);
  await saveScreenshot('documents-03-imported');

  await getButton(texts.form.submit).click();
  await chooseFile(page.getByRole('button', { name: texts.scan, exact: true }), photo);
  await chooseFile(getButton(texts.pages.camera), photo);
  await chooseFile(getButton(texts.pages.camera), photo);
  await page.getByRole('radio', { name: texts.types.floor_plan }).click();
  await saveScreenshot('documents-04-scan');

  await getButton(texts.form.submit).click();
  await getButton(texts.types.deed).click();
  await page.getByRole('document', { name: texts.types.deed }).waitFor();
  await waitForPdfViewer(page);
  await saveScreenshot('documents-05-pdf');

  await getButton(translate('common:back')).click();
  await page.context().setOffline(true);
  await importDocument(page, photo, 'energy_certificate', texts);
  await saveScreenshot('documents-06-list');

  await getButton(texts.types.energy_certificate).click();
  await saveScreenshot('documents-07-photo');

  await getButton(texts.form.editTitle).click();

  await getButton(texts.delete.action).click();
  await saveScreenshot('documents-09-delete');

  await page
    .getByRole('dialog')
    .getByRole('button', { name: translate('common:delete') })
    .click();
  await page.getByRole('heading', { name: texts.checklist.title }).waitFor();
  await page.route('**/vault/keys', async (route) => {
    const response = await route.fetch();
    const otherPublicKey = Buffer.alloc(32, 1).toString('base64');
    await route.fulfill({
      response,
      json: { ...(await response.json()), publicKey: otherPublicKey },
    });
  });
  await page.context().setOffline(false);
  await page.reload();
  await page.getByText(translate('vault:locked.title')).waitFor();
  await saveScreenshot('documents-10-locked');
});

test('denied camera', async ({ page, account, translate, saveScreenshot }) => {
  const { id } = await createHome(account);
  await setUpVault(page);
  await denyCamera(page);
  await page.goto(`/homes/${id}?section=documents`);

  await page.getByRole('button', { name: translate('documents:scan'), exact: true }).click();
  await page.getByText(translate('documents:pickErrors.denied')).waitFor();
  await saveScreenshot('documents-11-camera-denied');
});
