import { expect, test } from '../support/fixtures';
import { scanRoom } from '../support/roomScan';

test('scanned rooms give the gross area of a new home', async ({ page, account }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name }).first();
  await page.goto('/homes/new');
  await page.getByRole('searchbox', { name: 'Address' }).fill('via del pigneto 83');
  await getButton(/^Via del Pigneto 83/).click();

  await getButton('Measure with the camera').click();
  await scanRoom(getButton('Scan the first room'), 'L shape');
  await scanRoom(getButton('Scan another room'), 'Rectangle');
  await getButton(/Use 52\sm² gross/).click();
  await getButton('See the estimate').click();

  await expect
    .poll(async () => (await account.callApi('GET', '/homes')).items)
    .toMatchObject([{ address: 'Via del Pigneto 83', areaM2: 52 }]);
});
