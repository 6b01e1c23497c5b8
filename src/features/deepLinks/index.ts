export { buildAlertLink } from './alertLinks';
export { DeepLinkNavigator } from './DeepLinkNavigator';
export { DeepLinkProvider } from './DeepLinkProvider';
export { redirectSystemPath } from './linkRules';
