export { formatIdentifier } from './recipient';
export { CodeRoute, IdentifierRoute } from './routes';
export { SignOutSheet } from './SignOutSheet';
export { useUpdateAccount } from './useUpdateAccount';
export { WelcomeScreen } from './WelcomeScreen';
