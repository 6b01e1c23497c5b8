import type { Locator } from '@playwright/test';

const RAW_TEXT_PATTERNS = {
  'raw value': /\b(undefined|null|NaN|Infinity|Invalid date)\b|\[object |\{\{|\$t\(/,
  'negative zero': /(?<![\w€])[-−]€?\s?0([.,]0+)?(?![.,]?\w)/,
  'raw code': /(?<!\S)[a-z]+(_[a-z]+)+(?![\w@]|\.\w)/,
  'translation key': /(?<!\S)[a-z][a-zA-Z]+([.:][a-z]\w+)+(?<!\.(com|it|org|csv|pdf|zip))(?!\S)/,
};

/** Returns one line per text or label under `root` that exposes a raw value, code or key. */
export async function listTextContentFaults(root: Locator) {
  const texts = await root.evaluate((element: HTMLElement) => [
    ...element.innerText.split('\n'),
    ...[...element.querySelectorAll<HTMLInputElement>('[aria-label], input, textarea')]
      .filter((child) => child.checkVisibility())
      .flatMap((child) => [child.ariaLabel ?? '', child.placeholder ?? '', child.value ?? '']),
  ]);
  return texts.flatMap((text) =>
    Object.entries(RAW_TEXT_PATTERNS)
      .filter(([, pattern]) => pattern.test(text))
      .map(([faultName]) => `${faultName}: "${text.slice(0, 100)}"`),
  );
}
