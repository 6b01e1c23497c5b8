import { captureFullHeight, openRoute, waitForIdleDom } from './navigation';
import { buildHref, type RouteEntry, type RouteParameters } from './routeGroup';
import { listPersistentFaults } from '../checks/screen';
import { waitForPdfViewer } from '../support/documents';
import { expect, test as baseTest } from '../support/fixtures';
import { getScreenshotPath, isScreenshotProject } from '../support/screenshots';

type RouteState = 'filled' | 'empty' | 'loading' | 'failed' | 'offline';

interface Fixtures {
  /** Opens and checks each route. A screenshot project also writes `route-<name>-<state>.png`. */
  captureRoutes: (
    routes: RouteEntry[],
    state: RouteState,
    parameters?: RouteParameters,
  ) => Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  captureRoutes: async ({ page, translate, reportFaults }, provide, testInfo) => {
    const exposedElements = page.locator(':not([aria-hidden="true"] *):visible');
    const loadingIndicators = page.locator('[aria-busy="true"]').and(exposedElements);
    const retryButtons = page.getByRole('button', { name: translate('common:retry') });

    // A paged list keeps a skeleton after its last row, outside the viewport.
    function countIndicatorsInViewport() {
      return loadingIndicators.evaluateAll(
        (elements) =>
          elements.filter((element) => element.getBoundingClientRect().top < innerHeight).length,
      );
    }

    async function listStateFaults(route: RouteEntry, state: RouteState, href: string) {
      if (state === 'loading') {
        return (await loadingIndicators.count()) > 0 ? [] : ['no loading indicator'];
      }
      const faults = [];
      await expect
        .poll(countIndicatorsInViewport)
        .toBe(0)
        .catch(() => faults.push('the loading indicator remains'));
      await waitForIdleDom(page);
      const hasRetryButton = (await retryButtons.count()) > 0;
      if (state === 'failed' && !hasRetryButton) faults.push('no retry button');
      if (state === 'filled' && hasRetryButton) faults.push('an error is shown');
      const { pathname } = new URL(page.url());
      if (!route.redirects && pathname !== href.split('?')[0]) {
        faults.push(`redirected to ${pathname}`);
      }
      return faults;
    }

    await provide(async (routes, state, parameters = {}) => {
      for (const route of routes) {
        const name = `route-${route.name}-${state}`;
        const href = buildHref(route, parameters);
        await openRoute(page, href);
        const stateFaults = await listStateFaults(route, state, href);
        reportFaults(name, [...stateFaults, ...(await listPersistentFaults(page))]);
        if (!isScreenshotProject(testInfo)) continue;
        if (route.showsPdf && ['filled', 'offline'].includes(state)) await waitForPdfViewer(page);
        await page.screenshot({ path: getScreenshotPath(testInfo, name) });
        if (state !== 'filled') continue;
        const path = getScreenshotPath(testInfo, `${name}-tall`);
        await captureFullHeight(page, () => page.screenshot({ path, scale: 'css' }));
      }
    });
  },
});
