import type { FileChooser, Locator } from '@playwright/test';

/** Presses `sourceButton`, and answers the file dialog that it opens with `file`. */
export async function chooseFile(
  sourceButton: Locator,
  file: Parameters<FileChooser['setFiles']>[0],
) {
  const fileChooserPromise = sourceButton.page().waitForEvent('filechooser');
  await sourceButton.click();
  await (await fileChooserPromise).setFiles(file);
}
