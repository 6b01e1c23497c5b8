import { expect, test } from '@playwright/test';

import { listScreenFaults } from './screen';

const SINGLE_LINE = 'width: 40px; overflow: hidden; white-space: nowrap; text-overflow: ellipsis';
const FULL_SIZE = 'width: 44px; height: 44px';

const FAULTY_MARKUP = {
  'axe color-contrast': '<div style="color: #bbb">Estimate</div>',
  'no role': `<div tabindex="0" style="${FULL_SIZE}">Go</div>`,
  'no name': `<div role="tab" style="${FULL_SIZE}"></div>`,
  'target under 44': '<div role="button" style="height: 43px">Go</div>',
  'raw value': '€NaN',
  'negative zero': '−0,0%',
  'raw code': 'Failed: internal_error',
  'translation key': 'form.submit',
  'truncated text': `<div dir="auto" style="${SINGLE_LINE}">Monthly payment</div>`,
  'clipped text':
    '<div style="width: 40px; overflow: hidden"><div dir="auto" style="width: 90px">Quotation</div></div>',
  'word split': '<div dir="auto" style="width: 40px; overflow-wrap: anywhere">Quotation</div>',
};

const VALID_MARKUP = `
  <div role="button" tabindex="0" style="${FULL_SIZE}">Go</div>
  <div dir="auto" style="${SINGLE_LINE}">Maria Vittoria Colonna</div>
  <div dir="auto">−0.4% on 2026-01-05 from maria.rossi@example.com</div>`;

test('the screen check reports each kind of fault', async ({ page }) => {
  for (const [faultName, markup] of Object.entries(FAULTY_MARKUP)) {
    await page.setContent(`<div id="root">${markup}</div>`);
    expect.soft(await listScreenFaults(page)).toContainEqual(expect.stringContaining(faultName));
  }
});

test('the screen check accepts truncated user text and negative figures', async ({ page }) => {
  await page.setContent(`<div id="root">${VALID_MARKUP}</div>`);
  expect(await listScreenFaults(page)).toEqual([]);
});
