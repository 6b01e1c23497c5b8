import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';

import type { ZoneResponse } from '@/api';

const MAX_RESULT_COUNT = 5;

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? []
  );
}

/** Matches each word of `query` as a word prefix in the names or, if none matches, in the descriptions. */
export function findZones(zones: ZoneResponse[], query: string): ZoneResponse[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) return [];

  function matchesQuery(text: string): boolean {
    const words = splitWords(text);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  }

  const nameMatches = zones.filter(({ name }) => matchesQuery(name));
  const matches =
    nameMatches.length > 0
      ? nameMatches
      : zones.filter(({ description }) => matchesQuery(description ?? ''));
  return sortBy(matches, ({ name }) => name.length).slice(0, MAX_RESULT_COUNT);
}
