import { test as baseTest, expect } from '@playwright/test';
import { createInstance } from 'i18next';

import { createAccount, storeSession, type Account } from './accounts';
import { english } from '../../src/i18n/en';
import { italian } from '../../src/i18n/it';

const ANIMATION_DURATION_MS = 900;

interface Fixtures {
  /** A new account; a test that asks for it starts signed in. */
  account: Account;
  /** Returns the text of `namespace:key` in the project's language. */
  translate: (key: string, values?: object) => string;
  /** Writes `screenshots/<theme>-<language>/<name>.png` once animations have ended. */
  saveScreenshot: (name: string, targetPage?: Page) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
  account: async ({ page }, provide) => {
    const account = await createAccount();
    await storeSession(page, account);
    await provide(account);
  },
  translate: async ({ locale }, provide) => {
    const resources = { en: english, it: italian };
    const interpolation = { escapeValue: false };
    await provide(await createInstance().init({ resources, lng: locale, interpolation }));
  },
  saveScreenshot: async ({ page }, provide, { project }) => {
    const outputDirectory = project.name.replace('-', '/');
    await provide(async (name, targetPage = page) => {
      await targetPage.waitForTimeout(ANIMATION_DURATION_MS);
      await targetPage.screenshot({ path: `${outputDirectory}/${name}.png` });
    });
  },
});

export { expect };
