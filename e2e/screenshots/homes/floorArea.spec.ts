import { test } from '../../support/fixtures';
import { createHome } from '../../support/homes';
import { scanRoom } from '../../support/roomScan';

test('measuring a home', async ({ page, account, translate, saveScreenshot }) => {
  const getButton = (key: string, values?: object) =>
    page.getByRole('button', { name: translate(`floorArea:${key}`, values) });
  const home = await createHome(account);
  await page.goto(`/homes/${home.id}/edit`);
  await getButton('open').click();
  await saveScreenshot('floorArea-1-steps');

  await scanRoom(getButton('scanFirst'), 'Deny');
  await saveScreenshot('floorArea-2-denied');

  await scanRoom(getButton('scanFirst'), 'L shape');
  await scanRoom(getButton('scanNext'), 'Rectangle');
  await scanRoom(getButton('scanNext'), 'Trapezoid');
  await saveScreenshot('floorArea-3-rooms');

  const name = translate('floorArea:room.defaultName', { roomNumber: 1 });
  await getButton('room.rename', { name, area: '' }).click();
  await page.getByLabel(translate('floorArea:room.name')).fill('Soggiorno con angolo cottura');
  await saveScreenshot('floorArea-4-rename');

  await page.keyboard.press('Enter');
  await scanRoom(getButton('scanNext'), 'Fail');
  await saveScreenshot('floorArea-5-failed');

  await getButton('apply', { grossArea: '62 m²' }).click();
  await saveScreenshot('floorArea-6-applied');
});
