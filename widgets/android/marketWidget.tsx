import { createURL } from 'expo-linking';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';

import type { MarketSnapshot, MarketWidget } from '@/platform';
import { deviceSecureStore } from '@/platform/secureStore';

import { palettes } from '../palette';
import { MarketPulseLayout } from './MarketPulseLayout';

/** Matches the react-native-android-widget entry of app.json. */
const WIDGET_NAME = 'MarketPulse';
const SNAPSHOT_KEY = 'marketSnapshot';

function renderLayouts(
  snapshot: MarketSnapshot | null,
  { width }: WidgetInfo,
): WidgetRepresentation {
  const props = { snapshot, width, url: createURL(snapshot?.path ?? '/') };
  return {
    light: <MarketPulseLayout {...props} palette={palettes.light} />,
    dark: <MarketPulseLayout {...props} palette={palettes.dark} />,
  };
}

async function readSnapshot(): Promise<MarketSnapshot | null> {
  const storedSnapshot = await deviceSecureStore.getItem(SNAPSHOT_KEY).catch(() => null);
  return storedSnapshot === null ? null : (JSON.parse(storedSnapshot) as MarketSnapshot);
}

export const marketWidget: MarketWidget = {
  async showSnapshot(snapshot) {
    await Promise.all([
      deviceSecureStore.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot)),
      requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderLayouts(snapshot, widgetInfo),
      }),
    ]);
  },
};

/** Registers the headless task that draws a new or resized widget while the app is closed. */
export function registerWidgetTask(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderLayouts(await readSnapshot(), widgetInfo));
  });
}
