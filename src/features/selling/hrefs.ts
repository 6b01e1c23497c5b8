import type { Href } from 'expo-router';

/** The status and actions of the home's listing. */
export function getOwnListingHref(homeId: string): Href {
  return `/homes/${homeId}/listing`;
}

export function getEditorHref(homeId: string): Href {
  return `/homes/${homeId}/listing/edit`;
}
