import kebabCase from 'lodash/kebabCase';
import truncate from 'lodash/truncate';

const MAX_ADDRESS_SLUG_LENGTH = 50;

/** Names a file about a home. `suffix` includes the extension, as in `2026.csv`. */
export function buildFileName(address: string, suffix: string): string {
  const slug = truncate(kebabCase(address), { length: MAX_ADDRESS_SLUG_LENGTH, omission: '' });
  return `soglia-${slug}-${suffix}`;
}
