import type { Href } from 'expo-router';

export function getOwnershipHref(homeId: string): Href {
  return { pathname: '/homes/[homeId]/ownership', params: { homeId } };
}
