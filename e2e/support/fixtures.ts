import { test as baseTest, expect, type Page } from '@playwright/test';
import { createInstance } from 'i18next';

import { createAccount, storeSession, type Account } from './accounts';
import { getScreenshotPath } from './screenshots';
import { english } from '../../src/i18n/en';
import { italian } from '../../src/i18n/it';
import { listPersistentFaults } from '../checks/screen';

const ANIMATION_DURATION_MS = 900;

interface Fixtures {
  /** A new account; a test that asks for it starts signed in. */
  account: Account;
  /** Another new account. Its deletion after the test takes its listings off the market. */
  seller: Account;
  /** Returns the text of `namespace:key` in the project's language. */
  translate: (key: string, values?: object) => string;
  /** Collects faults, which fail the test only at its end, so that one run reports them all. */
  reportFaults: (screenName: string, faults: string[]) => void;
  /** Once animations have ended, writes a screenshot and checks the screen for faults. */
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
  seller: async ({ page: _page }, provide) => {
    const seller = await createAccount();
    await provide(seller);
    await seller.callApi('DELETE', '/me');
  },
  translate: async ({ locale }, provide) => {
    const resources = { en: english, it: italian };
    const interpolation = { escapeValue: false };
    await provide(await createInstance().init({ resources, lng: locale, interpolation }));
  },
  reportFaults: async ({ page: _page }, provide) => {
    const lines: string[] = [];
    await provide((screenName, faults) => {
      lines.push(...faults.map((fault) => `FAULT ${screenName}: ${fault}`));
    });
    expect(lines.length, ['screen faults', ...lines].join('\n')).toBe(0);
  },
  saveScreenshot: async ({ page, reportFaults }, provide, testInfo) => {
    await provide(async (name, targetPage = page) => {
      await targetPage.waitForTimeout(ANIMATION_DURATION_MS);
      await targetPage.screenshot({ path: getScreenshotPath(testInfo, name) });
      reportFaults(name, await listPersistentFaults(targetPage));
    });
  },
});

export { expect };
