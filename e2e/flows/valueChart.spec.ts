import type { Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';

const STEP_COUNT = 10;

/** Drags a finger from the chart's centre and leaves it on the screen. */
async function dragFromChart(page: Page, deltaX: number, deltaY: number) {
  const box = (await page.getByRole('slider').boundingBox())!;
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + box.width / 2 + (deltaX * step) / STEP_COUNT;
    const y = box.y + box.height / 2 + (deltaY * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
}

test.beforeEach(async ({ page, account }) => {
  const home = await createHome(account, { floor: 4, condition: 'good', energyClass: 'E' });
  await page.goto(`/homes/${home.id}?section=value`);
});

test('a horizontal drag shows the value under the finger', async ({ page }) => {
  await dragFromChart(page, -150, 0);

  await expect(page.getByText('Jun 2016 · reconstructed')).toBeVisible();
});

test('a vertical drag on the chart scrolls the page', async ({ page }) => {
  await dragFromChart(page, 0, -250);

  await expect(page.getByRole('heading', { name: 'Estimated value' })).not.toBeInViewport();
});
