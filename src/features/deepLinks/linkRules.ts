const APP_SCHEME = /^soglia:/i;
/** A link to one of these only opens the app. */
const START_PATH = /^\/(welcome|sign-in|code)?\/?(\?|$)/;
const TAB_PATH = /^\/(market|tools|chats|profile)\/?(\?|$)/;
/** No route has this path. */
const UNKNOWN_HREF = '/not-found';

/** The tab that owns each first path segment. The others belong to Homes. */
const PARENT_TABS = new Map([
  ['account', '/profile'],
  ['chats', '/chats'],
  ['favourites', '/market'],
  ['listings', '/market'],
  ['match-profile', '/market'],
  ['moderation', '/profile'],
  ['saved-searches', '/market'],
  ['shared-documents', '/chats'],
  ['tools', '/tools'],
]);

/** expo-router's hook for incoming URLs. It withholds the app's links for `DeepLinkProvider`. */
export function redirectSystemPath(event: { path: string; initial: boolean }): string | null {
  if (!APP_SCHEME.test(event.path)) return event.path;
  return event.initial ? '/' : null;
}

/** Converts a `soglia:` URL or a path to a route. Returns null if there is nothing to open. */
export function parseLink(link: string): string | null {
  if (!APP_SCHEME.test(link) && !link.startsWith('/')) return null;
  // The router would open `//host` outside the app.
  const href = link.replace(APP_SCHEME, '').replace(/^[/\\]*/, '/');
  try {
    decodeURIComponent(href);
  } catch {
    return UNKNOWN_HREF;
  }
  return START_PATH.test(href) ? null : href;
}

export function isPublicHref(href: string): boolean {
  return href.startsWith('/legal/');
}

export function isTabHref(href: string): boolean {
  return TAB_PATH.test(href);
}

/** Returns the screens below `href`: its tab, and the home or thread that it belongs to. */
export function getParentHrefs(href: string): { tabHref: string; recordHref: string | null } {
  const [, section = ''] = href.split(/[/?]/);
  return {
    tabHref: PARENT_TABS.get(section) ?? '/',
    recordHref: /^(\/(?:homes|chats)\/[^/?]+)\/[^?]/.exec(href)?.[1] ?? null,
  };
}
