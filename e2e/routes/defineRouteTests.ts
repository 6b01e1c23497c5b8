import type { Page } from '@playwright/test';

import { holdRequests } from './heldRequests';
import { loadAppWithoutCache } from './navigation';
import { populateAccount } from './populateAccount';
import type { RouteGroup } from './routeGroup';
import { test } from './routeTest';
import type { Account } from '../support/accounts';
import { createHome } from '../support/homes';

const TEST_TIMEOUT_MS = 600_000;
const STARTUP_PATHS = ['/homes', '/me', '/cities'];
const ALLOWED_PATHS = { startupData: [], screenData: STARTUP_PATHS };

/** Defines the tests that visit each route of a group in each of its states. */
export function defineRouteTests({ name, routes, addRecords }: RouteGroup) {
  const signedOutRoutes = routes.filter(({ isSignedOut }) => isSignedOut);
  const signedInRoutes = routes.filter(({ isSignedOut }) => !isSignedOut);

  async function createRecords(page: Page, account: Account) {
    const parameters = await populateAccount(account);
    return { ...parameters, ...(await addRecords(page, account, parameters)) };
  }

  test.use({ contextOptions: { reducedMotion: 'reduce' } });
  test.describe.configure({ timeout: TEST_TIMEOUT_MS });

  test(`filled ${name} routes`, { tag: '@filled' }, async ({ page, account, captureRoutes }) => {
    const parameters = await createRecords(page, account);
    await loadAppWithoutCache(page);
    await captureRoutes(signedInRoutes, 'filled', parameters);
  });

  if (signedOutRoutes.length > 0) {
    test(`signed-out ${name} routes`, { tag: '@filled' }, async ({ page, captureRoutes }) => {
      await loadAppWithoutCache(page);
      await captureRoutes(signedOutRoutes, 'filled');
    });
  }

  test(`loading, failed and offline ${name} routes`, async ({
    page,
    context,
    account,
    captureRoutes,
  }) => {
    const parameters = await createRecords(page, account);
    for (const [dataSource, allowedPaths] of Object.entries(ALLOWED_PATHS)) {
      const dependentRoutes = routes.filter(({ loads }) => loads === dataSource);
      if (dependentRoutes.length === 0) continue;
      const failRequests = await holdRequests(page, allowedPaths);
      await loadAppWithoutCache(page);
      await captureRoutes(dependentRoutes, 'loading', parameters);
      failRequests();
      await captureRoutes(dependentRoutes, 'failed', parameters);
      await page.unrouteAll({ behavior: 'wait' });
    }

    // The cache holds what the app prefetches, and nothing from a visit to the screen.
    await loadAppWithoutCache(page);
    await page.waitForLoadState('networkidle');
    await context.setOffline(true);
    const loadingRoutes = routes.filter(({ loads }) => loads);
    await captureRoutes(loadingRoutes, 'offline', parameters);
  });

  test(`empty ${name} routes`, async ({ page, account, captureRoutes }) => {
    const emptyRoutes = routes.filter(({ hasEmptyState }) => hasEmptyState);
    const homeRoutes = emptyRoutes.filter(({ path }) => path.includes('[homeId]'));
    const accountRoutes = emptyRoutes.filter((route) => !homeRoutes.includes(route));
    await loadAppWithoutCache(page);
    await captureRoutes(accountRoutes, 'empty');
    if (homeRoutes.length === 0) return;

    const { id: homeId } = await createHome(account);
    await loadAppWithoutCache(page);
    await captureRoutes(homeRoutes, 'empty', { homeId });
  });
}
