import { expect, type Page } from '@playwright/test';

/** Waits until the storage stand-in holds each of `texts`, so that a restart finds them. */
export async function waitForStoredTexts(page: Page, texts: string[]) {
  async function listMissingTexts() {
    const storedState = JSON.stringify(await page.context().storageState({ indexedDB: true }));
    return texts.filter((text) => !storedState.includes(text));
  }
  await expect.poll(listMissingTexts).toEqual([]);
}
