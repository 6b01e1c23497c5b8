export { MarketWidgetUpdates } from './MarketWidgetUpdates';
export { refreshMarketPulse } from './refreshMarketPulse';
