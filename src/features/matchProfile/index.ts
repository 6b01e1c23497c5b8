export { getMatchProfileHref } from './hrefs';
export { MatchProfileScreen } from './MatchProfileScreen';
export { MatchSheet } from './MatchSheet';
