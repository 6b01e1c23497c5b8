export { MarketMap } from './MarketMap';
