import type { Page } from '@playwright/test';

import { API_URL } from './urls';

/** Saves a new area in the open edit form. */
export async function saveArea(page: Page, translate: (key: string) => string, area: string) {
  await page.getByLabel(translate('homeForm:area.label')).fill(area);
  await page.getByRole('button', { name: translate('homeForm:edit.submit') }).click();
  await page.waitForURL(({ pathname }) => !pathname.endsWith('/edit'));
}

/** Answers each PATCH of a home as the server does when it refuses one. */
export async function refuseUpdates(page: Page, status: number, code: string) {
  await page.route(`${API_URL}/homes/*`, (route) => {
    if (route.request().method() !== 'PATCH') return route.fallback();
    const headers = { 'Soglia-Request-Id': 'a1b2c3d4e5f6', 'Access-Control-Expose-Headers': '*' };
    return route.fulfill({ status, headers, json: { code, message: code, fields: {} } });
  });
}
