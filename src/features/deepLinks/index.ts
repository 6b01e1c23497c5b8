export { DeepLinkNavigator } from './DeepLinkNavigator';
export { DeepLinkProvider, useOpenLink } from './DeepLinkProvider';
export { redirectSystemPath } from './linkRules';
