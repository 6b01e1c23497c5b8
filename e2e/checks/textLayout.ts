import type { Locator } from '@playwright/test';
import escapeRegExp from 'lodash/escapeRegExp';

import { english } from '../../src/i18n/en';
import { italian } from '../../src/i18n/it';

/** A number with an optional unit or abbreviated month. */
const FIGURE_PATTERN = '(?:\\P{L}|(?<!\\p{L})\\p{L}{1,4}(?!\\p{L}))+';

function listStrings(resource: object | string): string[] {
  return typeof resource === 'string' ? [resource] : Object.values(resource).flatMap(listStrings);
}

/** Figures, and translations that interpolate only figures. Any other text comes from a user. */
const APP_TEXT_PATTERNS = ['{{figure}}', ...listStrings([english, italian])].map((template) => {
  const literals = template.split(/\{\{.*?\}\}/).map(escapeRegExp);
  return `^${literals.join(FIGURE_PATTERN)}$`;
});

function isAppText(text: string) {
  return APP_TEXT_PATTERNS.some((pattern) => new RegExp(pattern, 'u').test(text));
}

/** Runs in the page, so it can reference nothing outside its body. */
function measureTexts(root: HTMLElement) {
  const TOLERANCE = 1.5;

  function measureRange(node: Text, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()];
  }

  function isTruncated(element: HTMLElement) {
    const { textOverflow } = getComputedStyle(element);
    const hasHiddenLine = element.scrollHeight > element.clientHeight + 8;
    return (
      textOverflow === 'ellipsis' && (hasHiddenLine || element.scrollWidth > element.clientWidth)
    );
  }

  function isClipped(node: Text, block: HTMLElement) {
    const { left, right } = block.getBoundingClientRect();
    const lines = measureRange(node);
    for (let parent = block.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (overflowX === 'visible' && parent !== document.body) continue;
      const bounds = parent.getBoundingClientRect();
      const isOutside = lines.some(
        (line) =>
          Math.max(line.left, left) < bounds.left - TOLERANCE ||
          Math.min(line.right, right) > bounds.right + TOLERANCE,
      );
      if (isOutside) return true;
    }
    return false;
  }

  function hasSplitWord(node: Text) {
    return [...node.data.matchAll(/(?<!\S)[\p{L}\d€.,]{4,24}(?!\S)/gu)].some(
      ({ 0: word, index }) =>
        new Set(measureRange(node, index, index + word.length).map(({ top }) => top)).size > 1,
    );
  }

  const measurements = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const block = node.parentElement?.closest<HTMLElement>('[dir]');
    if (!block?.checkVisibility({ opacityProperty: true }) || !/[\p{L}\d]/u.test(node.data))
      continue;
    // A map clips its markers by design.
    if (block.closest('.maplibregl-map')) continue;
    measurements.push({
      text: block.textContent,
      isTruncated: isTruncated(block),
      isClipped: isClipped(node, block),
      hasSplitWord: hasSplitWord(node),
    });
  }
  return measurements;
}

/** Returns one line per text under `root` that does not fit. Only user text may be truncated. */
export async function listTextLayoutFaults(root: Locator) {
  const measurements = await root.evaluate(measureTexts);
  return measurements.flatMap(({ text, isTruncated, isClipped, hasSplitWord }) => {
    const excerpt = `"${text.slice(0, 80)}"`;
    return [
      ...(isTruncated && isAppText(text) ? [`truncated text: ${excerpt}`] : []),
      ...(isClipped ? [`clipped text: ${excerpt}`] : []),
      ...(hasSplitWord ? [`word split across lines: ${excerpt}`] : []),
    ];
  });
}
