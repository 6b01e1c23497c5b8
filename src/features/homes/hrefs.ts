import type { Href } from 'expo-router';

export function getHomeHref(homeId: string, section?: string): Href {
  return { pathname: '/homes/[homeId]', params: { homeId, section } };
}

export function getEditHomeHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/edit', params: { homeId } };
}
