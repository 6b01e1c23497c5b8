import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import noop from 'lodash/noop';

import type { MapBounds } from './mapSurface';

interface MapRegion {
  styleUrl: string;
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
}

export interface OfflineMaps {
  /** Starts or resumes the download of `region`. Does nothing offline or on a metered connection. */
  downloadRegion(region: MapRegion): Promise<void>;
}

export const deviceOfflineMaps: OfflineMaps = {
  async downloadRegion({ styleUrl, ...extent }) {
    const network = await fetchNetworkState();
    if (!network.isConnected || network.details?.isConnectionExpensive) return;

    const { OfflineManager } = await import('@maplibre/maplibre-react-native');
    const packs = await OfflineManager.getPacks();
    const pack = packs.find(({ metadata }) => metadata.styleUrl === styleUrl);
    if (!pack) {
      const options = { ...extent, mapStyle: styleUrl, metadata: { styleUrl } };
      await OfflineManager.createPack(options, noop, noop);
    } else if ((await pack.status()).state === 'inactive') {
      await pack.resume();
    }
  },
};
