import type { Page } from '@playwright/test';

const IDLE_DURATION_MS = 150;
const IDLE_TIMEOUT_MS = 2000;
const MAX_PAGE_HEIGHT = 3000;

/** Resolves when the DOM has not changed for `IDLE_DURATION_MS`, or after `IDLE_TIMEOUT_MS`. */
export function waitForIdleDom(page: Page) {
  return page.evaluate(
    async ([idleDurationMs, timeoutMs]) => {
      const deadline = performance.now() + timeoutMs;
      let hasChanged = true;
      const observer = new MutationObserver(() => (hasChanged = true));
      observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      while (hasChanged && performance.now() < deadline) {
        hasChanged = false;
        await new Promise((resolve) => setTimeout(resolve, idleDurationMs));
        await new Promise(requestAnimationFrame);
      }
      observer.disconnect();
    },
    [IDLE_DURATION_MS, IDLE_TIMEOUT_MS],
  );
}

/** Loads the app with an empty cache. The session and the vault key are in `localStorage`. */
export async function loadAppWithoutCache(page: Page) {
  await page.goto('/metadata.json');
  await page.evaluate(async () => {
    for (const { name } of await indexedDB.databases()) indexedDB.deleteDatabase(name!);
  });
  await page.goto('/');
  await page.getByRole('button').or(page.getByRole('tab')).first().waitFor();
  await waitForIdleDom(page);
}

/** Opens `href` above the tabs, without a page load. */
export async function openRoute(page: Page, href: string) {
  await page.evaluate('router.canDismiss() && router.dismissAll()');
  await page.evaluate(`router.navigate(${JSON.stringify(href)})`);
  await waitForIdleDom(page);
}

/** Calls `capture` with the viewport as tall as the content, unless the content already fits. */
export async function captureFullHeight(page: Page, capture: () => Promise<unknown>) {
  const viewport = page.viewportSize()!;
  const hiddenHeight = await page.evaluate(() =>
    Math.max(
      0,
      ...[...document.querySelectorAll('div')]
        .filter((element) => getComputedStyle(element).overflowY === 'auto')
        .filter((element) => !element.closest('[aria-hidden="true"]'))
        .map((element) => element.scrollHeight - element.clientHeight),
    ),
  );
  if (hiddenHeight === 0) return;
  const height = Math.min(viewport.height + hiddenHeight, MAX_PAGE_HEIGHT);
  await page.setViewportSize({ ...viewport, height });
  await waitForIdleDom(page);
  await capture();
  await page.setViewportSize(viewport);
}
