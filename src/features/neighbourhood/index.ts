export { getNeighbourhoodHref } from './hrefs';
export { NeighbourhoodScreen } from './NeighbourhoodScreen';
export { ReportLinkRow } from './ReportLinkRow';
export { ZonePriceChart } from './ZonePriceChart';
