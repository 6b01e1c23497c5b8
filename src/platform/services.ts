import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';

import type { Connectivity } from './connectivity';
import type { Haptics } from './haptics';
import type { StorageProvider } from './keyValueStorage';
import type { LocationProvider } from './locationProvider';
import type { PhotoPicker } from './photoPicker';
import type { SecureStore } from './secureStore';
import type { UploadEncoder } from './uploadEncoder';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Services {
  apiUrl: string;
  deviceName: string | null;
  connectivity: Connectivity;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  locationProvider: LocationProvider;
  photoPicker: PhotoPicker;
  secureStore: SecureStore;
  storageProvider: StorageProvider;
  uploadEncoder: UploadEncoder;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
