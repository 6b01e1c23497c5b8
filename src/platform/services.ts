import type { AxiosAdapter } from 'axios';
import { type ComponentType, createContext, use } from 'react';

import type { BackgroundTask } from './backgroundTask';
import type { Biometrics } from './biometrics';
import type { Calendar } from './calendar';
import type { Cipher } from './cipher';
import type { Connectivity } from './connectivity';
import type { DatePickerProps } from './DatePicker';
import type { DocumentScanner } from './documentScanner';
import type { FileSharer } from './fileSharer';
import type { Haptics } from './haptics';
import type { Installation } from './installation';
import type { StorageProvider } from './keyValueStorage';
import type { Links } from './links';
import type { LiveActivities } from './liveActivities';
import type { LocationProvider } from './locationProvider';
import type { MapSurfaceProps } from './mapSurface';
import type { MarketWidget } from './marketWidget';
import type { Notifications } from './notifications';
import type { OfflineMaps } from './offlineMaps';
import type { PdfPicker } from './pdfPicker';
import type { PdfViewProps } from './PdfView';
import type { PhotoPicker } from './photoPicker';
import type { RoomScanner } from './roomScanner';
import type { ScreenPrivacy } from './screenPrivacy';
import type { SecureStore } from './secureStore';
import type { SocketFactory } from './socketFactory';
import type { StoreBilling } from './storeBilling';
import type { UploadEncoder } from './uploadEncoder';

/** Everything that differs between the phone, the browser preview and the tests. */
export interface Services {
  apiUrl: string;
  deviceName: string | null;
  backgroundTask: BackgroundTask;
  biometrics: Biometrics;
  calendar: Calendar;
  cipher: Cipher;
  connectivity: Connectivity;
  DatePicker: ComponentType<DatePickerProps>;
  documentScanner: DocumentScanner;
  fileSharer: FileSharer;
  fileStorageProvider: StorageProvider;
  haptics: Haptics;
  httpAdapter: AxiosAdapter;
  installation: Installation;
  links: Links;
  liveActivities: LiveActivities;
  locationProvider: LocationProvider;
  MapSurface: ComponentType<MapSurfaceProps>;
  marketWidget: MarketWidget;
  notifications: Notifications;
  offlineMaps: OfflineMaps;
  pdfPicker: PdfPicker;
  PdfView: ComponentType<PdfViewProps>;
  photoPicker: PhotoPicker;
  roomScanner: RoomScanner;
  screenPrivacy: ScreenPrivacy;
  secureStore: SecureStore;
  socketFactory: SocketFactory;
  storageProvider: StorageProvider;
  storeBilling: StoreBilling;
  uploadEncoder: UploadEncoder;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
