import { createURL } from 'expo-linking';
import { Linking, Platform, Share } from 'react-native';

export interface Links {
  /** Opens the share sheet with `text` and the deep link of the route at `path`. */
  shareRoute(path: string, text: string): Promise<void>;
  /** Opens `address` in the system's maps app. */
  openDirections(address: string): Promise<void>;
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
};
