import { expect, test } from '../support/fixtures';
import { createHome } from '../support/homes';
import { answerPrompt, reopenApp } from '../support/lock';

test.beforeEach(async ({ page, account }) => {
  await page.goto('/profile');
  await page.getByText(account.email).waitFor();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await answerPrompt(page, 'Accept');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();
});

test(
  'a reopened app hides its content until authentication succeeds',
  { tag: '@acceptance' },
  async ({ page, account }) => {
    const { id } = await createHome(account);
    await page.goto(`/homes/${id}`);
    await answerPrompt(page, 'Refuse');
    await expect(page.getByText('Soglia is locked')).toBeVisible();
    await expect(page.getByText('Via del Pigneto')).toHaveCount(0);

    await page.getByRole('button', { name: 'Unlock' }).click();
    await answerPrompt(page, 'Accept');

    await expect(page.getByRole('heading', { name: 'Via del Pigneto' })).toBeVisible();
    await expect(page).toHaveURL(`/homes/${id}`);
  },
);

test('a form keeps its text while the app is locked', async ({ page }) => {
  const nameField = page.getByRole('textbox', { name: 'Display name' });
  await page.getByRole('button', { name: 'Add your name' }).click();
  await nameField.fill('Giulia');
  await reopenApp(page);
  await expect(nameField).toHaveCount(0);

  await answerPrompt(page, 'Accept');

  await expect(nameField).toHaveValue('Giulia');
});

test('the app can be unlocked over an open sheet', async ({ page }) => {
  await page.getByRole('button', { name: 'Theme' }).click();
  await reopenApp(page);
  await answerPrompt(page, 'Refuse');
  await expect(page.getByRole('radio')).toHaveCount(0);

  await page.getByRole('dialog').getByRole('button', { name: 'Unlock' }).click();
  await answerPrompt(page, 'Accept');

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeVisible();
});
