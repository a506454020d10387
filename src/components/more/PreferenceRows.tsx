import { useQueryClient } from '@tanstack/react-query';
import Languages from 'lucide-react-native/icons/languages';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SelectRow } from '@/components/SelectRow';
import { pickOption } from '@/modals/pickOption';
import {
  setAppearancePreference,
  setLanguagePreference,
  usePreferencesStore,
  type AppearancePreference,
  type LanguagePreference,
} from '@/stores/preferences';

const APPEARANCES: AppearancePreference[] = ['system', 'light', 'dark'];
const APPEARANCE_ICONS = { system: SunMoon, light: Sun, dark: Moon };
const LANGUAGES: LanguagePreference[] = ['system', 'en', 'ko'];

export function AppearanceRow(): ReactNode {
  const { t } = useTranslation('more');
  const appearance = usePreferencesStore((preferences) => preferences.appearance);
  const title = t('appearance.title');

  async function pickAppearance(): Promise<void> {
    const options = APPEARANCES.map((value) => ({
      value,
      label: t(`appearance.${value}`),
      icon: APPEARANCE_ICONS[value],
    }));
    const pickedAppearance = await pickOption({ title, options, value: appearance });
    if (pickedAppearance) setAppearancePreference(pickedAppearance);
  }

  return (
    <SelectRow
      icon={SunMoon}
      tone="violet"
      label={title}
      value={t(`appearance.${appearance}`)}
      onPress={pickAppearance}
    />
  );
}

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('more');
  const queryClient = useQueryClient();
  const language = usePreferencesStore((preferences) => preferences.language);
  const title = t('language.title');

  async function pickLanguage(): Promise<void> {
    const options = LANGUAGES.map((value) => ({ value, label: t(`language.${value}`) }));
    const pickedLanguage = await pickOption({ title, options, value: language });
    if (!pickedLanguage) return;
    await setLanguagePreference(pickedLanguage);
    // The server translates some text, such as the titles of notifications.
    await queryClient.invalidateQueries();
  }

  return <SelectRow icon={Languages} label={title} value={t(`language.${language}`)} onPress={pickLanguage} />;
}
