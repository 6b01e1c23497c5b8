import type { Links } from '@/platform';

/** A prompt with the link stands in for the share sheet, and a browser tab for the maps app. */
export const browserLinks: Links = {
  async shareRoute(path, text) {
    window.prompt(text, new URL(path, location.origin).href);
  },

  async openDirections(address) {
    const url = `https://www.openstreetmap.org/search?query=${encodeURIComponent(address)}`;
    window.open(url, '_blank', 'noopener');
  },
};
