import { z } from 'zod';

import type { Translate } from '../i18n/translate';

export const MAX_TITLE_LENGTH = 120;
const MAX_NOTE_LENGTH = 2000;

export function createOptionalTextRule(t: Translate, limit = MAX_NOTE_LENGTH) {
  return z.string().trim().max(limit, t('common.validation.maxLength', { limit }));
}

export function createRequiredTextRule(t: Translate, limit = MAX_NOTE_LENGTH) {
  return createOptionalTextRule(t, limit).min(1, t('common.validation.required'));
}

/** Only catches typing mistakes; the server decides which addresses are valid. */
export function createEmailRule(t: Translate) {
  return z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, t('account.invalidEmail'));
}
