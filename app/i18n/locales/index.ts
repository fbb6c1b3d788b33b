import { de } from './de';
import { el } from './el';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import { it } from './it';
import { pl } from './pl';
import { pt } from './pt';

export const LOCALES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'pl', 'el'] as const;

export type Locale = (typeof LOCALES)[number];

export const catalogs = { en, es, fr, de, it, pt, pl, el };

/** Each language's own name, and the regional formats used when the device's language is another one. */
export const languages: Record<Locale, { name: string; defaultTag: string }> = {
  en: { name: 'English', defaultTag: 'en-GB' },
  es: { name: 'Español', defaultTag: 'es-ES' },
  fr: { name: 'Français', defaultTag: 'fr-FR' },
  de: { name: 'Deutsch', defaultTag: 'de-DE' },
  it: { name: 'Italiano', defaultTag: 'it-IT' },
  pt: { name: 'Português', defaultTag: 'pt-PT' },
  pl: { name: 'Polski', defaultTag: 'pl-PL' },
  el: { name: 'Ελληνικά', defaultTag: 'el-GR' },
};
