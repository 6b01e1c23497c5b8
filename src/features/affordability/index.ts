export { AffordabilityScreen } from './AffordabilityScreen';
export { getAffordabilityHref } from './hrefs';
