import type { Locale } from '../i18n/locales';

/** The largest accepted amount, 99,999,999.99. */
export const MAX_AMOUNT_CENTS = 9_999_999_999;

/** The codes that the server uses for the same refusals. */
export type AmountError =
  'amount_invalid' | 'amount_negative' | 'amount_too_many_decimals' | 'amount_too_large';

const groupSeparators: Record<Locale, string> = {
  en: ',',
  de: '.',
  el: '.',
  es: '.',
  it: '.',
  fr: ' ',
  pl: ' ',
  pt: ' ',
};

/** Plain digits, or groups of three with one kind of separator. */
const WHOLE_PART_PATTERN = /^(\d*|[1-9]\d{0,2}(( \d{3})+|(\.\d{3})+|(,\d{3})+))$/;

/**
 * Reads a non-negative amount with either decimal mark and optional grouping. `locale` decides only the
 * ambiguous "1.200" and "1,200". The server's parser passes the same cases.
 */
export function parseAmount(
  input: string,
  locale: Locale,
): { cents: number; error?: never } | { cents?: never; error: AmountError } {
  const text = input.replace(/[\u00a0\u202f'’]/g, ' ').trim();
  if (/^[-−]/.test(text)) return { error: 'amount_negative' };
  const [wholePart, fraction] = splitDecimal(text, groupSeparators[locale]);
  if (wholePart + fraction === '' || !WHOLE_PART_PATTERN.test(wholePart) || /\D/.test(fraction)) {
    return { error: 'amount_invalid' };
  }
  if (fraction.length > 2) return { error: 'amount_too_many_decimals' };
  const cents = Number(wholePart.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: 'amount_too_large' } : { cents };
}

/** Splits `text` at its last dot or comma, unless that is a group separator. */
function splitDecimal(text: string, groupSeparator: string): [wholePart: string, fraction: string] {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  if (index < 0) return [text, ''];
  const mark = text.charAt(index);
  const isGrouping = text.indexOf(mark) < index || (mark === groupSeparator && WHOLE_PART_PATTERN.test(text));
  return isGrouping ? [text, ''] : [text.slice(0, index), text.slice(index + 1)];
}

/** Formats a non-negative amount for a form field, without grouping or currency: "1200,50". */
export function formatAmountInput(cents: number, locale: Locale) {
  return `${Math.floor(cents / 100)}${locale === 'en' ? '.' : ','}${String(cents % 100).padStart(2, '0')}`;
}
