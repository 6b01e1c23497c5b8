import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next, useTranslation } from 'react-i18next';

import { english } from './en';
import { italian } from './it';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof english;
  }
}

export type Language = 'en' | 'it';

/** Returns the first of the phone's preferred languages that the app has. */
export function getDeviceLanguage(): Language {
  const languageCodes = getLocales().map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === 'en' || code === 'it') ?? 'en';
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export const i18n = createInstance().use(initReactI18next);

void i18n.init({
  resources: { en: english, it: italian },
  lng: getDeviceLanguage(),
  fallbackLng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});
