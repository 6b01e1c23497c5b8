export { getProceedsHref } from './hrefs';
