export { getAffordabilityHref } from './hrefs';
