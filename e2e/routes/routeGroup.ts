import type { Page } from '@playwright/test';

import type { Account } from '../support/accounts';

export interface RouteEntry {
  /** The path under `app/`, without route groups, `index` or the extension, plus a query. */
  path: string;
  /** The prefix of the screenshots' file names. */
  name: string;
  /**
   * The requests that the screen waits for: those that the app sends at startup (homes, account
   * and cities), or its own. Adds the loading, failed and offline states.
   */
  loads?: 'startupData' | 'screenData';
  /** Adds the state of a new account; a `[homeId]` route gets a home without records. */
  hasEmptyState?: boolean;
  /** Delays the filled and offline screenshots until the browser's PDF viewer has started. */
  showsPdf?: boolean;
  isSignedOut?: boolean;
  /** The route only redirects once it has loaded. */
  redirects?: boolean;
}

/** The values of the `[name]` placeholders in `RouteEntry.path`. */
export type RouteParameters = Record<string, string>;

export interface RouteGroup {
  /** The group's directory under `e2e/screenshots`. */
  name: string;
  routes: RouteEntry[];
  /** Adds the records that only this group shows, and returns their parameters. */
  addRecords: (
    page: Page,
    account: Account,
    parameters: RouteParameters,
  ) => Promise<RouteParameters>;
}

export function buildHref({ path }: RouteEntry, parameters: RouteParameters) {
  return path.replace(/\[(\w+)\]/g, (_placeholder, name) => {
    if (!(name in parameters)) throw new Error(`Missing parameter ${name} for route ${path}`);
    return parameters[name];
  });
}
