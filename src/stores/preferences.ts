import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getSystemLanguage, i18n, type Language } from '@/i18n';
import type { ColorScheme } from '@/theme/colors';

export type AppearancePreference = ColorScheme | 'system';
export type LanguagePreference = Language | 'system';

type Preferences = { appearance: AppearancePreference; language: LanguagePreference };

/** Settings of this phone. They outlive a sign-out. */
export const usePreferencesStore = create<Preferences>()(
  persist((): Preferences => ({ appearance: 'system', language: 'system' }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

async function applyLanguage(language: LanguagePreference): Promise<void> {
  await i18n.changeLanguage(language === 'system' ? getSystemLanguage() : language);
}

/** Reads the stored preferences. Call it before showing or sending any text. */
export async function loadPreferences(): Promise<void> {
  await usePreferencesStore.persist.rehydrate();
  await applyLanguage(usePreferencesStore.getState().language);
}

export function setAppearancePreference(appearance: AppearancePreference): void {
  usePreferencesStore.setState({ appearance });
}

export async function setLanguagePreference(language: LanguagePreference): Promise<void> {
  usePreferencesStore.setState({ language });
  await applyLanguage(language);
}
