import type { Page } from '@playwright/test';

/** Makes the photo picker and the document scanner report a denied camera permission. */
export function denyCamera(page: Page) {
  return page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
}
