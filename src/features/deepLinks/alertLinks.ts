const ALERT_PARAMETER = /[?&]alertId=([\w-]+)$/;

/** Returns a link that opens `href` and marks the alert `alertId` read. */
export function buildAlertLink(href: string, alertId: string): string {
  return `${href}${href.includes('?') ? '&' : '?'}alertId=${alertId}`;
}

/** The inverse of `buildAlertLink`. Any other link has no `alertId`. */
export function parseAlertLink(link: string): { href: string; alertId?: string } {
  return { href: link.replace(ALERT_PARAMETER, ''), alertId: ALERT_PARAMETER.exec(link)?.[1] };
}
