import { isApiError } from '../utils/api-errors';
import { i18n } from './i18n';

/** Returns the user's words for error. An API error's details are the interpolation values. */
export function getErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return i18n.t('common.errors.unknown');
  }
  return i18n.t([error.code, 'unknown'], {
    ns: 'errors',
    replace: error.details,
  });
}
