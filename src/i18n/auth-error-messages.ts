import { isApiError } from '../utils/api-errors';
import { getErrorMessage } from './error-messages';
import { i18n } from './i18n';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

function describeRetryDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / SECONDS_PER_MINUTE);
  return minutes < MINUTES_PER_HOUR
    ? i18n.t('auth.retryInMinutes', { count: minutes })
    : i18n.t('auth.retryInHours', {
        count: Math.ceil(minutes / MINUTES_PER_HOUR),
      });
}

/** Like getErrorMessage, with the attempts that remain or the time to wait. */
export function getAuthErrorMessage(error: unknown): string {
  if (!isApiError(error)) {
    return getErrorMessage(error);
  }
  const { attemptsRemaining, retryAfterSeconds } = error.details;
  if (typeof retryAfterSeconds === 'number') {
    return describeRetryDelay(retryAfterSeconds);
  }
  if (typeof attemptsRemaining !== 'number') {
    // A code that has no attempts to report was already used, as after a lost response.
    return error.code === 'invalid_code'
      ? i18n.t('auth.code.used')
      : getErrorMessage(error);
  }
  return attemptsRemaining === 0
    ? i18n.t('auth.code.noTriesLeft')
    : `${getErrorMessage(error)} ${i18n.t('auth.triesLeft', { count: attemptsRemaining })}`;
}
