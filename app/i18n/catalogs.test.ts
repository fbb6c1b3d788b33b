import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { catalogs, LOCALES, type Locale } from './locales';
import { createTranslate } from './translate';

/** Texts by plural form. A message without plurals has only `other`. */
type Message = Record<string, string>;

const APP_DIRECTORY = path.join(__dirname, '..');
const PLURAL_FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

function flattenCatalog(node: object, prefix = ''): [string, Message][] {
  return Object.entries(node).flatMap(([name, value]): [string, Message][] => {
    if (typeof value === 'string') return [[prefix + name, { other: value }]];
    const isPlural = 'other' in value && Object.keys(value).every((key) => PLURAL_FORMS.includes(key));
    return isPlural ? [[prefix + name, value]] : flattenCatalog(value, `${prefix}${name}.`);
  });
}

function loadMessages(locale: Locale) {
  return new Map(flattenCatalog(catalogs[locale]));
}

/** Omits `count` for the form `one`, which may spell the number out. */
function listPlaceholders(text: string, form: string) {
  const names = new Set(Array.from(text.matchAll(/{{(\w+)}}/g), ([, name]) => name));
  if (form === 'one') names.delete('count');
  return [...names].sort().join();
}

function readSources() {
  return readdirSync(APP_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => /\.tsx?$/.test(filePath) && !/\.(test|gen)\./.test(filePath))
    .map((filePath) => readFileSync(path.join(APP_DIRECTORY, filePath), 'utf8'))
    .join('\n');
}

/** Returns a pattern for each template literal that builds a key, such as `common.tab.${name}`. */
function listKeyPatterns(sources: string) {
  return Array.from(sources.matchAll(/`(\w+\.[\w.]*\${[^`]+)`/g), ([, template = '']) => {
    const fixedParts = template.split(/\${[^}]*}/).map((part) => part.replace(/\W/g, '\\$&'));
    return new RegExp(`^${fixedParts.join('\\w+')}$`);
  });
}

const englishMessages = loadMessages('en');

describe.each(LOCALES)('the %s catalog', (locale) => {
  const messages = loadMessages(locale);
  const texts = [...messages].flatMap(([key, message]) =>
    Object.entries(message).map(([form, text]) => ({ key, form, text })),
  );

  test('has every English key', () => {
    expect([...englishMessages.keys()].filter((key) => !messages.has(key))).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...messages.keys()].filter((key) => !englishMessages.has(key))).toEqual([]);
  });

  test('has no blank text', () => {
    expect(texts.filter(({ text }) => !text.trim())).toEqual([]);
  });

  test('uses the English placeholders', () => {
    const mismatches = texts.filter(({ key, form, text }) => {
      const englishText = englishMessages.get(key)?.[form] ?? englishMessages.get(key)?.other ?? text;
      return listPlaceholders(text, form) !== listPlaceholders(englishText, form);
    });

    expect(mismatches).toEqual([]);
  });

  test('has each plural form of the language', () => {
    const requiredForms = locale === 'pl' ? ['one', 'few', 'many', 'other'] : ['one', 'other'];

    const incomplete = [...messages].filter(([key, message]) => {
      const isPlural = Object.keys({ ...englishMessages.get(key), ...message }).length > 1;
      return isPlural && !requiredForms.every((form) => form in message);
    });

    expect(incomplete).toEqual([]);
  });
});

// The opposite, a key that is used but not defined, is a type error.
test('every key is used in the source', () => {
  const sources = readSources();
  const patterns = listKeyPatterns(sources);
  const isUsed = (key: string) =>
    sources.includes(`'${key}'`) ||
    sources.includes(`"${key}"`) ||
    patterns.some((pattern) => pattern.test(key));

  expect([...englishMessages.keys()].filter((key) => !isUsed(key))).toEqual([]);
});

test.each([
  ['pl', 22, 'Powiadomienia, 22 nieprzeczytane'],
  ['pl', 12, 'Powiadomienia, 12 nieprzeczytanych'],
  ['fr', 0, 'Notifications, 0 non lue'],
  ['it', 0, 'Notifiche, 0 non lette'],
] as const)('selects the %s plural form for %d', (locale, count, expected) => {
  expect(createTranslate(locale)('notifications.bellUnread', { count })).toBe(expected);
});

test.each(LOCALES.filter((locale) => locale !== 'en'))('the %s permission texts are translated', (locale) => {
  const { ios } = JSON.parse(
    readFileSync(path.join(APP_DIRECTORY, `../assets/locales/${locale}.json`), 'utf8'),
  );

  expect(Object.keys(ios).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});
