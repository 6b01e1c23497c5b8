import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** These rules concern keyboard focus in a browser, which the phone app does not have. */
const BROWSER_ONLY_RULES = ['aria-hidden-focus', 'scrollable-region-focusable'];

/** Returns one line per node under `rootSelector` with a serious or critical axe violation. */
export async function listAccessibilityFaults(page: Page, rootSelector: string) {
  // By default, each analysis evaluates axe's 1.3 MB source again.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? '/* injected */' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The default mode opens a second page for each analysis.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], iframes: false, selectors: false })
    .include(rootSelector)
    .disableRules(BROWSER_ONLY_RULES)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, help, nodes }) =>
      nodes.map(({ html, any, all, none }) => {
        const reason = [...any, ...all, ...none][0]?.message ?? help;
        const markup = html.replace(/ (class|style|dir|tabindex|type)="[^"]*"/g, '').slice(0, 120);
        return `axe ${id}: ${reason}: ${markup}`;
      }),
    );
}
