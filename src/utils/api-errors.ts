export const SERVER_UNREACHABLE = 'server_unreachable';

/** What every failed query or mutation holds or throws. */
export interface ApiError {
  /** Null when the server gave no answer. */
  status: number | null;
  code: string;
  details: Record<string, unknown>;
}

export const UNREACHABLE_ERROR: ApiError = {
  status: null,
  code: SERVER_UNREACHABLE,
  details: {},
};

export function isApiError(error: unknown): error is ApiError {
  return (
    typeof error === 'object' &&
    error !== null &&
    'code' in error &&
    'details' in error
  );
}

export function getErrorCode(error: unknown): string | undefined {
  return isApiError(error) ? error.code : undefined;
}
