export type { BiometricEnrollment, Biometrics } from './biometrics';
export type { Calendar } from './calendar';
export type { Cipher } from './cipher';
export type { Connectivity } from './connectivity';
export type { DatePickerProps } from './DatePicker';
export type { DocumentScanner } from './documentScanner';
export type { FileSharer } from './fileSharer';
export type { KeyValueStorage, StorageProvider } from './keyValueStorage';
export type { Links } from './links';
export type { LiveActivities, LiveActivityContent } from './liveActivities';
export type {
  LngLat,
  MapBounds,
  MapCamera,
  MapHandle,
  MapMarker,
  MapOverlay,
  MapSurfaceProps,
  MapViewport,
} from './mapSurface';
export type { MarketFigures, MarketSnapshot, MarketWidget } from './marketWidget';
export type { LocalNotification, NotificationPermission, Notifications } from './notifications';
export type { PdfPicker } from './pdfPicker';
export type { PdfViewProps } from './PdfView';
export type { PhotoPicker, PhotoSource } from './photoPicker';
export type { FloorPoint, FloorPolygon, RoomScanner } from './roomScanner';
export type { SecureStore } from './secureStore';
export { ServicesContext, useServices, type Services } from './services';
export type { PurchaseResult, StoreBilling, StorePurchase } from './storeBilling';
export type { FileContent, UploadEncoder } from './uploadEncoder';
