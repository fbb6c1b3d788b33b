import { getCalendars, getLocales } from 'expo-localization';
import { useContext, useMemo } from 'react';

import { ProfileContext } from '../context/ProfileContext';
import { languages, type Locale } from '../i18n/locales';
import { useLocale } from '../i18n/useTranslation';
import { createFormatter, type Formatter } from '../utils/formatter';

// Intl objects are slow to construct on Hermes, so all components share one formatter per setting.
const formatters = new Map<string, Formatter>();

export function getFormatter(locale: Locale, timeZone: string, currency: string) {
  const key = `${locale} ${timeZone} ${currency}`;
  const formatter =
    formatters.get(key) ?? createFormatter({ ...getRegionalSettings(locale), timeZone, currency });
  formatters.set(key, formatter);
  return formatter;
}

function getRegionalSettings(locale: Locale) {
  const deviceLocale = getLocales().find(({ languageCode }) => languageCode === locale);
  return {
    languageTag: deviceLocale?.regionCode
      ? `${locale}-${deviceLocale.regionCode}`
      : languages[locale].defaultTag,
    uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  };
}

/** Formats in the user's language and the organization's timezone and currency; before sign-in, in the phone's timezone. */
export function useFormatter() {
  const locale = useLocale();
  const organization = useContext(ProfileContext)?.organization;
  return useMemo(
    () =>
      getFormatter(
        locale,
        organization?.timezone ?? getCalendars()[0].timeZone ?? 'UTC',
        organization?.currency ?? 'EUR',
      ),
    [locale, organization],
  );
}
