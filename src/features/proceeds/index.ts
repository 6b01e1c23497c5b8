export { getProceedsHref } from './hrefs';
export { ProceedsScreen } from './ProceedsScreen';
