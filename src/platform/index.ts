export type { Connectivity } from './connectivity';
export type { Haptics } from './haptics';
export type { KeyValueStorage, StorageProvider } from './keyValueStorage';
export type { LocationProvider, LocationResult } from './locationProvider';
export type { PhotoPicker, PhotoResult, PhotoSource } from './photoPicker';
export type { SecureStore } from './secureStore';
export { ServicesContext, useServices, type Services } from './services';
export type { FileContent, UploadEncoder } from './uploadEncoder';
