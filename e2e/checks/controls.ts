import type { Locator } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = 'button checkbox link menuitem radio searchbox slider switch tab'.split(' ');
/** React Native Web makes every `Pressable` focusable, with or without a role. */
const CONTROL_SELECTOR = [
  ...CONTROL_ROLES.map((role) => `[role="${role}"]`),
  'input, textarea, [tabindex="0"]:not(canvas, iframe, [role])',
].join();

/** Returns one line per control under `root` that lacks a role, a name or a full-size target. */
export async function listControlFaults(root: Locator) {
  const controls = await root.locator(CONTROL_SELECTOR).evaluateAll((elements: HTMLElement[]) =>
    elements
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]'))
      .map((element) => ({
        role: element.role ?? (element.matches('input, textarea') ? 'textbox' : null),
        name: (element.ariaLabel ?? element.innerText).replace(/[\s\p{Co}]+/gu, ' ').trim(),
        width: element.offsetWidth,
        height: element.offsetHeight,
        isInline: getComputedStyle(element).display === 'inline',
      })),
  );
  return controls.flatMap(({ role, name, width, height, isInline }) => {
    const description = `${role ?? 'control'} "${name.slice(0, 60)}" (${width}×${height})`;
    // WCAG exempts a link inside a sentence from the target size.
    const isTooSmall = !isInline && Math.min(width, height) < MIN_TARGET_SIZE;
    return [
      ...(role ? [] : [`no role: ${description}`]),
      ...(name ? [] : [`no name: ${description}`]),
      ...(isTooSmall ? [`target under ${MIN_TARGET_SIZE} points: ${description}`] : []),
    ];
  });
}
