export { getSimulatorHref } from './hrefs';
