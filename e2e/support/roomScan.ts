import type { Locator } from '@playwright/test';

/** Presses `scanButton`, and answers the stand-in's dialog with `choice`. */
export async function scanRoom(scanButton: Locator, choice: string) {
  await scanButton.click();
  const dialog = scanButton.page().getByRole('dialog', { name: 'Room scan' });
  await dialog.getByRole('button', { name: choice }).click();
}
