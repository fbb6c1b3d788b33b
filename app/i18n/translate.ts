import { I18n, useMakePlural as createPluralizer } from 'i18n-js';
import { fr, pl } from 'make-plural/plurals';

import { catalogs, type Locale } from './locales';

/** The dotted paths of a catalog's messages. An object with `other` is one message with plural forms. */
type MessagePaths<Catalog> = {
  [Key in keyof Catalog & string]: Catalog[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${MessagePaths<Catalog[Key]>}`;
}[keyof Catalog & string];

export type TranslationKey = MessagePaths<typeof catalogs.en>;

/** `params` fills {{name}} placeholders; `count` also selects the plural form. */
export type Translate = (key: TranslationKey, params?: Record<string, string | number>) => string;

const i18n = new I18n(catalogs, { defaultLocale: 'en', enableFallback: true });

// Hermes has no Intl.PluralRules. The other languages follow the default rule: "one" for exactly 1.
i18n.pluralization.register(
  'fr',
  createPluralizer({ pluralizer: (count) => (fr(count) === 'one' ? 'one' : 'other') }),
);
i18n.pluralization.register('pl', createPluralizer({ pluralizer: pl }));

export function createTranslate(locale: Locale): Translate {
  return (key, params) => i18n.t(key, { ...params, locale });
}
