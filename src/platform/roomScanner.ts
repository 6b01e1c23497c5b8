import { requireOptionalNativeModule } from 'expo';
import { requestCameraPermissionsAsync } from 'expo-image-picker';

/** Metres on the horizontal plane, seen from above, with an arbitrary origin and rotation. */
export interface FloorPoint {
  x: number;
  y: number;
}

/** The corners of a floor surface, in order. */
export type FloorPolygon = FloorPoint[];

type RoomScanResult =
  { status: 'scanned'; floors: FloorPolygon[] } | { status: 'cancelled' | 'denied' };

export interface RoomScanner {
  isSupported(): boolean;
  /** Opens the camera for one room. `floors` can be empty. Rejects if the capture fails. */
  scanRoom(): Promise<RoomScanResult>;
}

export function createDeviceRoomScanner(): RoomScanner {
  // `modules/room-scan` exists on iOS only.
  const nativeModule = requireOptionalNativeModule<RoomScanner>('RoomScan');
  return {
    isSupported: () => nativeModule?.isSupported() ?? false,
    async scanRoom() {
      if (!nativeModule) throw new Error('scanRoom requires the RoomScan native module.');
      if (!(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
      return nativeModule.scanRoom();
    },
  };
}
