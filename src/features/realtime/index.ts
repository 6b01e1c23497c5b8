export { RealtimeProvider, useSocketEvent } from './RealtimeProvider';
