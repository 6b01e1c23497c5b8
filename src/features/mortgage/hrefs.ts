import type { Href } from 'expo-router';

/** The route shows the form while the home has no mortgage. */
export function getMortgageHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/mortgage', params: { homeId } };
}

export function getEditMortgageHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/mortgage/edit', params: { homeId } };
}

export function getScheduleHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/mortgage/schedule', params: { homeId } };
}
