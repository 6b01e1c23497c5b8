import type { Page } from '@playwright/test';

/** Answers the stand-in for the system's biometric prompt. */
export async function answerPrompt(page: Page, answer: 'Accept' | 'Refuse') {
  const prompt = page.getByRole('dialog', { name: 'Biometric check' });
  await prompt.getByRole('button', { name: answer }).click();
}

/** `AppState` follows the document's visibility. */
export function setVisibility(page: Page, visibilityState: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

/** Sends the app to the background and back. */
export async function reopenApp(page: Page) {
  await setVisibility(page, 'hidden');
  await setVisibility(page, 'visible');
}
