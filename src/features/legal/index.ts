export { PrivacyScreen, TermsScreen } from './LegalScreens';
export { SourcesScreen } from './SourcesScreen';
