import { expect, test } from '../support/fixtures';

test('text is set in the bundled typeface', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Continue with email')).toHaveCSS('font-family', /DMSans/);
});
