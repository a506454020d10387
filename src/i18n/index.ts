// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { getLocales } from 'expo-localization';
import i18n from 'i18next';
import resourcesToBackend from 'i18next-resources-to-backend';
import { initReactI18next } from 'react-i18next';

import { en } from '@/locales/en';
import { ko } from '@/locales/ko';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

const CATALOGS = { en, ko };

export type Language = keyof typeof CATALOGS;

function isLanguage(code: string | null | undefined): code is Language {
  return typeof code === 'string' && code in CATALOGS;
}

/** Returns the first of the phone's preferred languages that the app has. */
export function getSystemLanguage(): Language {
  return (
    getLocales()
      .map((locale) => locale.languageCode)
      .find(isLanguage) ?? 'en'
  );
}

export { i18n };

// The catalogs are in the bundle, so initialization is synchronous and `i18n.t` also works in a background launch.
void i18n
  .use(resourcesToBackend(CATALOGS))
  .use(initReactI18next)
  .init({
    lng: getSystemLanguage(),
    fallbackLng: 'en',
    ns: Object.keys(en),
    defaultNS: 'common',
    initAsync: false,
    interpolation: { escapeValue: false },
    react: { useSuspense: false },
  });

export function getLanguage(): Language {
  return isLanguage(i18n.language) ? i18n.language : 'en';
}

export function subscribeToLanguage(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}
