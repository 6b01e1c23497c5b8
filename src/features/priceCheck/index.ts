export { getPriceCheckHref } from './hrefs';
export { PriceCheckScreen } from './PriceCheckScreen';
