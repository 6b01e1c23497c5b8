import type { OfflineManager as PackManager } from '@maplibre/maplibre-react-native';
import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import noop from 'lodash/noop';
import partition from 'lodash/partition';

import type { MapBounds } from './mapSurface';

interface MapRegion {
  /** Styles that share their tiles. */
  styleUrls: string[];
  /** A stored region of another revision is deleted and downloaded again. */
  revision: string;
  bounds: MapBounds;
  minZoom: number;
  maxZoom: number;
}

export interface OfflineMaps {
  /** Starts or resumes the download of `region`. Does nothing offline or on a metered connection. */
  downloadRegion(region: MapRegion): Promise<void>;
}

export const deviceOfflineMaps: OfflineMaps = {
  async downloadRegion(region) {
    const network = await fetchNetworkState();
    if (!network.isConnected || network.details?.isConnectionExpensive) return;

    const { OfflineManager } = await import('@maplibre/maplibre-react-native');
    await updatePacks(OfflineManager, region);
  },
};

export async function updatePacks(
  manager: typeof PackManager,
  { styleUrls, revision, ...extent }: MapRegion,
): Promise<void> {
  const packs = await manager.getPacks();
  const [currentPacks, outdatedPacks] = partition(
    packs.filter(({ metadata }) => styleUrls.includes(String(metadata.styleUrl))),
    ({ metadata }) => metadata.revision === revision,
  );
  for (const { id } of outdatedPacks) await manager.deletePack(id);
  // A deleted pack's tiles stay in the ambient cache, from which a new pack would take them.
  if (outdatedPacks.length > 0) await manager.clearAmbientCache();

  for (const styleUrl of styleUrls) {
    const pack = currentPacks.find(({ metadata }) => metadata.styleUrl === styleUrl);
    if (!pack) {
      const options = { ...extent, mapStyle: styleUrl, metadata: { styleUrl, revision } };
      await manager.createPack(options, noop, noop);
    } else if ((await pack.status()).state === 'inactive') {
      await pack.resume();
    }
  }
}
