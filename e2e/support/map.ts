import { expect, type Locator, type Page } from '@playwright/test';

const TOUCH_END_DELAY_MS = 200;

interface Point {
  x: number;
  y: number;
}

export async function waitForMap(page: Page) {
  await expect(page.locator('.maplibregl-map')).toHaveAttribute('aria-busy', 'false', {
    timeout: 45_000,
  });
}

/** Opens the market map on a search area of 1.7 km square around a position. */
export async function openMapAt(page: Page, { lat, lng }: { lat: number; lng: number }) {
  const [west, south, east, north] = [lng - 0.01, lat - 0.0075, lng + 0.01, lat + 0.0075];
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  const filters = JSON.stringify({ drawnArea: { type: 'Polygon', coordinates: [ring] } });
  await page.goto(`/market?${new URLSearchParams({ view: 'map', filters })}`);
  await waitForMap(page);
}

export function getCenter(locator: Locator): Promise<Point> {
  return locator.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Returns the points of a circle that stops short of its start, as a finger's does. */
export function buildLoop(center: Point, radius: number): Point[] {
  return Array.from({ length: 23 }, (_value, index) => ({
    x: center.x + radius * Math.cos((index * Math.PI) / 12),
    y: center.y + radius * Math.sin((index * Math.PI) / 12),
  }));
}

/** Drags one finger through `points`, with touch events from the browser's own input pipeline. */
export async function drawStroke(page: Page, points: Point[]) {
  const session = await page.context().newCDPSession(page);
  for (const [index, point] of points.entries()) {
    const type = index === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [point] });
  }
  // A touch that ends in motion starts a fling, and Chromium drops the click of the next tap.
  await page.waitForTimeout(TOUCH_END_DELAY_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}
