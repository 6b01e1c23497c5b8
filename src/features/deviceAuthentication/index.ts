export { useDeviceAuthentication } from './useDeviceAuthentication';
