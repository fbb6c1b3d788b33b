import { ApiError, NETWORK_ERROR_CODE } from '../api/errors';
import type { Translate } from './translate';

/** Returns the server's reason if it gave one, which is already in the user's language. */
export function getErrorMessage(error: unknown, t: Translate) {
  if (!(error instanceof ApiError) || !error.message) return t('common.error.unexpected');
  return error.code === NETWORK_ERROR_CODE ? t('common.error.network') : error.message;
}
