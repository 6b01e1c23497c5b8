import { READING_TIMEOUT_MS, renderBillFile } from '../../support/billFiles';
import { denyCamera } from '../../support/camera';
import { chooseFile } from '../../support/fileDialog';
import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { API_URL } from '../../support/urls';

test.describe.configure({ timeout: 2 * READING_TIMEOUT_MS });

test('scanning a photo', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const { id } = await createHome(account);
  await page.goto(`/homes/${id}?section=finances`);
  await getButton('billScan:scan').waitFor();

  await getButton('billScan:scan').click();
  await saveScreenshot('billScan-02-sources');

  // The highest revision wins, so the job appears to run until the page reloads.
  await page.route(`${API_URL}/ai/jobs/*`, async (route) => {
    const response = await route.fetch();
    const job = { ...(await response.json()), status: 'running', progress: 0.5, revision: 99 };
    await route.fulfill({ response, json: job });
  });
  await chooseFile(getButton('billScan:picker.camera'), await renderBillFile(page, 'png'));
  await getButton('billScan:pages.submit').waitFor();
  await saveScreenshot('billScan-02-pages');

  await getButton('billScan:pages.submit').click();
  await getButton('jobs:background').waitFor();
  await saveScreenshot('billScan-03-progress');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();
  await getButton('bills:form.submit').waitFor({ timeout: READING_TIMEOUT_MS });
  await saveScreenshot('billScan-04-confirmation');

  await page.getByText(translate('billScan:confirm.photoPrivacy')).scrollIntoViewIfNeeded();
  await saveScreenshot('billScan-05-confirmation-end');
});

test('camera permission denied', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const { id } = await createHome(account);
  await page.goto(`/homes/${id}/bills`);
  await denyCamera(page);
  await getButton('billScan:scan').click();
  await getButton('billScan:picker.camera').click();
  await getButton('common:openSettings').waitFor();
  await saveScreenshot('billScan-09-denied');
});

test('scanning incomplete PDFs', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string) => page.getByRole('button', { name: translate(key) });
  const pdfButton = getButton('billScan:picker.pdf');
  const { id } = await createHome(account);
  const fileWithoutAmount = await renderBillFile(page, 'pdf', ['amount']);
  await page.goto(`/homes/${id}/bills`);
  await getButton('billScan:scan').click();
  await chooseFile(pdfButton, { ...fileWithoutAmount, buffer: Buffer.from('%PDF-1.7') });
  await page.getByText(translate('errors:unreadable_file')).waitFor();
  await saveScreenshot('billScan-06-refused');

  await chooseFile(pdfButton, fileWithoutAmount);
  await getButton('common:retry').waitFor({ timeout: READING_TIMEOUT_MS });
  await saveScreenshot('billScan-07-failed');

  await getButton('common:retry').click();
  await chooseFile(pdfButton, await renderBillFile(page, 'pdf', ['period', 'consumption']));
  await getButton('bills:form.submit').waitFor({ timeout: READING_TIMEOUT_MS });
  await saveScreenshot('billScan-08-uncertain');
});
