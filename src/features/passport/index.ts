export { getNewChatHref, getPassportHref } from './hrefs';
export { PassportRow } from './PassportRow';
export { PassportScreen } from './PassportScreen';
