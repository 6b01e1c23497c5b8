/** Globals that Hermes lacks: `uuid` needs `crypto`, and i18next needs `Intl.PluralRules`. */
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';

import { getRandomValues } from 'expo-crypto';

globalThis.crypto ??= { getRandomValues } as Crypto;
