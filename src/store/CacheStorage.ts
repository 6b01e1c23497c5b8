import mapValues from 'lodash/mapValues';
import { shallowEqual } from 'react-redux';

import type { PersistedQuery } from '@/api';
import type { KeyValueStorage } from '@/platform';

/** The persisted slices of the store, and redux-persist's version record. */
export interface StoredCache {
  _persist: object;
  session: object;
  api: PersistedQuery[];
  collections: Record<string, object>;
}

/** Storage version 0 holds the whole cache under this key, as a JSON object of JSON strings. */
const SINGLE_ENTRY_KEY = 'persist:cache';
const QUERY_PREFIX = 'query:';
const COLLECTION_PREFIX = 'collection:';

/** An undefined value marks a key whose stored content is unknown. */
type Entries = Map<string, object | undefined>;

function splitCache({ _persist, session, api, collections }: StoredCache): Entries {
  const entries: Entries = new Map(Object.entries({ _persist, session }));
  for (const query of api) {
    entries.set(QUERY_PREFIX + JSON.stringify([query.endpointName, query.arg]), query);
  }
  for (const [path, collection] of Object.entries(collections)) {
    entries.set(COLLECTION_PREFIX + path, collection);
  }
  return entries;
}

function joinEntries(entries: Entries): StoredCache | undefined {
  const singleEntry = entries.get(SINGLE_ENTRY_KEY);
  if (singleEntry) return mapValues(singleEntry, (json) => JSON.parse(json)) as StoredCache;

  const _persist = entries.get('_persist');
  const session = entries.get('session');
  if (!_persist || !session) return undefined;
  const cache: StoredCache = { _persist, session, api: [], collections: {} };
  for (const [key, value] of entries) {
    if (key.startsWith(QUERY_PREFIX)) cache.api.push(value as PersistedQuery);
    if (key.startsWith(COLLECTION_PREFIX) && value) {
      cache.collections[key.slice(COLLECTION_PREFIX.length)] = value;
    }
  }
  return cache;
}

function createUnknownEntries(keys: string[]): Entries {
  return new Map(keys.map((key) => [key, undefined]));
}

/** Stores each query and collection under its own key, so a write serializes only the changed ones. */
export class CacheStorage {
  private storedEntries: Entries = new Map();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Rejects if an entry is corrupt. The next write then replaces every entry. */
  async readCache(): Promise<StoredCache | undefined> {
    const keys = await this.storage.getAllKeys();
    this.storedEntries = createUnknownEntries(keys);
    const texts = await Promise.all(keys.map((key) => this.storage.getItem(key)));
    const entries: Entries = new Map(
      keys.map((key, index) => [key, JSON.parse(texts[index] ?? '')]),
    );
    this.storedEntries = entries;
    return joinEntries(entries);
  }

  async writeCache(cache: StoredCache): Promise<void> {
    const previousEntries = this.storedEntries;
    const entries = splitCache(cache);
    this.storedEntries = entries;
    try {
      // Removals are first, so an interrupted write never leaves a user's entry in another's cache.
      await Promise.all([
        ...[...previousEntries.keys()]
          .filter((key) => !entries.has(key))
          .map((key) => this.storage.removeItem(key)),
        ...[...entries]
          .filter(([key, value]) => !shallowEqual(previousEntries.get(key), value))
          .map(([key, value]) => this.storage.setItem(key, JSON.stringify(value))),
      ]);
    } catch (error) {
      this.storedEntries = createUnknownEntries([
        ...previousEntries.keys(),
        ...this.storedEntries.keys(),
      ]);
      throw error;
    }
  }
}
