import { createURL } from 'expo-linking';
import { createWidget } from 'expo-widgets';

import type { MarketWidget } from '@/platform';

import { palettes } from '../palette';
import { MarketPulseLayout } from './MarketPulseLayout';

/** The name matches the expo-widgets entry of app.json. */
const widget = createWidget('MarketPulse', MarketPulseLayout);

export const marketWidget: MarketWidget = {
  async showSnapshot(snapshot) {
    widget.updateSnapshot({ snapshot, palettes, url: createURL(snapshot.path) });
  },
};
