export { CodeScreen } from './CodeScreen';
export { IdentifierScreen } from './IdentifierScreen';
export { formatIdentifier } from './recipient';
export { WelcomeScreen } from './WelcomeScreen';
