import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

type LocationResult =
  { status: 'located'; lat: number; lng: number } | { status: 'denied' | 'unavailable' };

export interface LocationProvider {
  getCurrentLocation(): Promise<LocationResult>;
}

export const deviceLocationProvider: LocationProvider = {
  async getCurrentLocation() {
    const permission = await requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: 'denied' };
    try {
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.High });
      return { status: 'located', lat: coords.latitude, lng: coords.longitude };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
