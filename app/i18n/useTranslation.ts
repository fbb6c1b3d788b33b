import { getLocales } from 'expo-localization';
import { useMemo } from 'react';

import { usePreferences } from '../store/preferences';
import { LOCALES, type Locale } from './locales';
import { createTranslate } from './translate';

/** Returns the first supported language among the device's preferred ones. */
export function getDeviceLocale(): Locale {
  const supportedLocales = getLocales().flatMap(({ languageCode }) =>
    LOCALES.filter((locale) => locale === languageCode),
  );
  return supportedLocales[0] ?? 'en';
}

export function getLocale() {
  return usePreferences.getState().locale ?? getDeviceLocale();
}

export function useLocale() {
  const chosenLocale = usePreferences((preferences) => preferences.locale);
  return useMemo(() => chosenLocale ?? getDeviceLocale(), [chosenLocale]);
}

/** Returns the translate function, conventionally named `t`. */
export function useTranslation() {
  const locale = useLocale();
  return useMemo(() => createTranslate(locale), [locale]);
}
