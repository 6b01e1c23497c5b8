import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { Linking, Platform, Share } from 'react-native';

export interface Links {
  /** Opens the share sheet with `text` and the deep link of the route at `path`. */
  shareRoute(path: string, text: string): Promise<void>;
  /** Opens `address` in the system's maps app. */
  openDirections(address: string): Promise<void>;
  /** Reports each URL that opens the app, starting with the launch URL. Returns the unsubscriber. */
  addUrlListener(listener: (url: string) => void): () => void;
}

export const deviceLinks: Links = {
  async shareRoute(path, text) {
    // Android ignores the `url` field, so the link is part of `message`.
    await Share.share({ message: `${text}\n${createURL(path)}` });
  },

  async openDirections(address) {
    const query = encodeURIComponent(address);
    await Linking.openURL(
      Platform.OS === 'ios' ? `https://maps.apple.com/?daddr=${query}` : `geo:0,0?q=${query}`,
    );
  },

  addUrlListener(listener) {
    function reportUrl(url: string | null): void {
      if (!url) return;
      // The native module would return the same URL to the next subscriber.
      clearInitialURL();
      listener(url);
    }

    reportUrl(getLinkingURL());
    const subscription = Linking.addEventListener('url', ({ url }) => reportUrl(url));
    return () => subscription.remove();
  },
};
