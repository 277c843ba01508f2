import {
  fetchBaseQuery,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { z } from 'zod';
import { i18n } from '../../i18n/i18n';
import type { Services } from '../../services/services';
import { UNREACHABLE_ERROR, type ApiError } from '../../utils/api-errors';
import { tokenRejected } from '../actions';
import { selectToken, type AuthState } from '../slices/auth-slice';
import { serverReachabilityChanged } from '../slices/connection-slice';

const REQUEST_TIMEOUT_MS = 20_000;
const FILE_TIMEOUT_MS = 120_000;
/** As for an upload, the server processes a whole file, and can be busy with other files. */
const FILE_ENDPOINTS = [
  'getImport',
  'updateImport',
  'updateImportRow',
  'confirmImport',
  'exportAttendanceReport',
];
const NO_CONTENT_STATUS = 204;
const TOKEN_REJECTION_CODES = ['unauthenticated', 'pin_locked'];

// RootState is derived from the API that this file defines, so it cannot be named here.
interface CallerState {
  auth: AuthState;
  profile: { membership: { center: { id: string } } | null };
}

const errorBodySchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()),
});

/** Anything but the API's own error body, such as a Wi-Fi login page, counts as no answer. */
function convertFetchError(error: FetchBaseQueryError): ApiError {
  const body = errorBodySchema.safeParse(error.data).data;
  return body && typeof error.status === 'number'
    ? { status: error.status, ...body }
    : UNREACHABLE_ERROR;
}

export const baseQuery: BaseQueryFn<FetchArgs, unknown, ApiError> = async (
  request,
  queryApi,
) => {
  const getState = () => queryApi.getState() as CallerState;
  const token = selectToken(getState());
  const centerId = getState().profile.membership?.center.id;
  const isFileRequest =
    request.body instanceof FormData ||
    FILE_ENDPOINTS.includes(queryApi.endpoint);
  const sendRequest = fetchBaseQuery({
    baseUrl: (queryApi.extra as Services).apiUrl,
    timeout: isFileRequest ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    headers: {
      'Accept-Language': i18n.language,
      ...(token && { Authorization: `Bearer ${token}` }),
      // The server refuses the request if a switch whose response was lost changed the center.
      ...(centerId && { 'X-Expected-Center': centerId }),
    },
  });

  const {
    data,
    error: fetchError,
    meta,
  } = await sendRequest(request, queryApi, {});

  const isBodyMissing =
    data === null && meta?.response?.status !== NO_CONTENT_STATUS;
  const error = isBodyMissing
    ? UNREACHABLE_ERROR
    : fetchError && convertFetchError(fetchError);
  if (!queryApi.signal.aborted) {
    queryApi.dispatch(serverReachabilityChanged(error !== UNREACHABLE_ERROR));
  }
  if (
    error &&
    TOKEN_REJECTION_CODES.includes(error.code) &&
    token &&
    token === selectToken(getState())
  ) {
    queryApi.dispatch(tokenRejected(error));
  }
  return error ? { error } : { data };
};
