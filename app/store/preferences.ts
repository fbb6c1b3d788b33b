import { z } from 'zod';
import { create } from 'zustand';

import { LOCALES } from '../i18n/locales';
import { readStoredValue, writeStoredValue } from './storedValue';

const STORAGE_KEY = 'preferences';

const preferencesSchema = z.object({
  version: z.literal(1),
  theme: z.enum(['system', 'light', 'dark']),
  /** The signed-in user's language; null follows the device. */
  locale: z.enum(LOCALES).nullable(),
  /** True from a language change until the server has stored it. */
  isLocaleUnsaved: z.boolean(),
  selectedVenueId: z.string().nullable(),
  showsAllVenues: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

const userDefaults = { locale: null, isLocaleUnsaved: false, selectedVenueId: null, showsAllVenues: false };
const defaults: Preferences = { version: 1, theme: 'system', ...userDefaults };

export const usePreferences = create<Preferences>(() => defaults);

export async function restorePreferences() {
  const stored = await readStoredValue(STORAGE_KEY, preferencesSchema).catch(() => undefined);
  usePreferences.setState(stored ?? defaults);
}

export function updatePreferences(changes: Partial<Preferences>) {
  usePreferences.setState(changes);
  return writeStoredValue(STORAGE_KEY, usePreferences.getState());
}

export function resetUserPreferences() {
  return updatePreferences(userDefaults);
}
