import noop from 'lodash/noop';

import { SESSION_KEY } from '@/api/ApiClient';
import type { Links } from '@/platform';

/** With a session, the router opens the browser's address itself. */
const launchUrl = localStorage.getItem(SESSION_KEY)
  ? null
  : `soglia://${location.pathname}${location.search}`;

/** A prompt with the link stands in for the share sheet, and a browser tab for the maps app. */
export const browserLinks: Links = {
  async shareRoute(path, text) {
    window.prompt(text, new URL(path, location.origin).href);
  },

  async openDirections(address) {
    const url = `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`;
    window.open(url, '_blank', 'noopener');
  },

  addUrlListener(listener) {
    if (launchUrl) listener(launchUrl);
    return noop;
  },
};
