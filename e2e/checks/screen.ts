import type { Page } from '@playwright/test';

import { listAccessibilityFaults } from './accessibility';
import { listControlFaults } from './controls';
import { listTextContentFaults } from './textContent';
import { listTextLayoutFaults } from './textLayout';

/** React Native Web gives the dialog role to the topmost modal only. */
const MODAL_SELECTOR = '[role="dialog"][aria-modal="true"]';

/** Returns the distinct faults of the open modal or, without one, of the screen. */
export async function listScreenFaults(page: Page) {
  const rootSelector = (await page.locator(MODAL_SELECTOR).count()) > 0 ? MODAL_SELECTOR : '#root';
  const root = page.locator(rootSelector).last();
  const faults = [
    ...(await listControlFaults(root)),
    ...(await listTextContentFaults(root)),
    ...(await listTextLayoutFaults(root)),
    ...(await listAccessibilityFaults(page, rootSelector)),
  ];
  return [...new Set(faults)];
}

const RECHECK_DELAY_MS = 900;

/** A toast that fades during the check has low contrast, so a faulty screen is checked again. */
export async function listPersistentFaults(page: Page): Promise<string[]> {
  if ((await listScreenFaults(page)).length === 0) return [];
  await page.waitForTimeout(RECHECK_DELAY_MS);
  return listScreenFaults(page);
}
