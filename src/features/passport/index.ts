export { getNewChatHref, getPassportHref, type ChatIntent } from './hrefs';
export { PassportRow } from './PassportRow';
export { PassportScreen } from './PassportScreen';
