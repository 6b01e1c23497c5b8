export { getNeighbourhoodHref } from './hrefs';
