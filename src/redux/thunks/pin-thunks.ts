import {
  isInOfflineUnlockPeriod,
  loadOfflinePinRecord,
  saveOfflinePin,
  verifyOfflinePin,
  type OfflinePinRecord,
} from '../../services/credentials/offline-pin';
import { saveToken } from '../../services/credentials/stored-session';
import {
  getErrorCode,
  isApiError,
  type ApiError,
} from '../../utils/api-errors';
import { api, type ProfileSchema, type SetPinBody } from '../api/generated-api';
import { limitWaitTime } from '../api/request-timeout';
import {
  selectAuthStatus,
  selectToken,
  sessionActivated,
} from '../slices/auth-slice';
import { onboardingStarted } from '../slices/preferences-slice';
import { profileReceived } from '../slices/profile-slice';
import type { AppThunk } from '../types';
import { lockOut } from './session-thunks';

const MIN_SERVER_ERROR_STATUS = 500;

/** Finishes a sign-in with a first PIN, or one that replaces a forgotten or locked PIN. */
export function signInWithNewPin(pin: string): AppThunk<Promise<void>> {
  return async dispatch => {
    // With currentPin, a retry succeeds when the server set the PIN but its response was lost.
    const profile = await dispatch(submitNewPin({ pin, currentPin: pin }));
    await dispatch(completeSignIn(profile, pin));
  };
}

export function signInWithPin(pin: string): AppThunk<Promise<void>> {
  return async dispatch => {
    const profile = await dispatch(submitPin(pin));
    await dispatch(completeSignIn(profile, pin));
  };
}

/** Replaces currentPin, which the server must have just accepted. */
export function changePin({
  pin,
  currentPin,
}: {
  pin: string;
  currentPin: string;
}): AppThunk<Promise<void>> {
  return async dispatch => {
    const profile = await dispatch(submitNewPin({ pin, currentPin })).catch(
      error => {
        if (getErrorCode(error) !== 'invalid_pin') {
          throw error;
        }
        // An earlier attempt changed the PIN, and its response was lost.
        return dispatch(submitPin(pin));
      },
    );
    await dispatch(updateOfflinePin(profile, pin));
  };
}

/** Unlocks through the server, or for staff on this device when the server gives no answer. */
export function unlockWithPin(pin: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const offlineRecord = await loadOfflinePinRecord(services);
    try {
      const request = dispatch(submitPin(pin));
      const profile = await (offlineRecord ? limitWaitTime(request) : request);
      await dispatch(updateOfflinePin(profile, pin));
      dispatch(completeUnlock(profile));
    } catch (error) {
      if (!offlineRecord || !isOutage(error)) {
        throw error;
      }
      await dispatch(unlockOffline(offlineRecord, pin));
    }
  };
}

/** Unlocks the app after the PIN, biometrics or a passkey was verified. */
export function completeUnlock(profile?: ProfileSchema): AppThunk {
  return (dispatch, getState) => {
    const token = selectToken(getState());
    if (!token || selectAuthStatus(getState()) !== 'locked') {
      return;
    }
    if (profile) {
      dispatch(profileReceived(profile));
    }
    dispatch(sessionActivated({ token }));
  };
}

function unlockOffline(
  record: OfflinePinRecord,
  pin: string,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    if (!isInOfflineUnlockPeriod(services)) {
      throw buildLocalError('offline_unlock_expired');
    }
    const { isValid, attemptsRemaining } = await verifyOfflinePin(
      services,
      record,
      pin,
    );
    if (isValid) {
      return dispatch(completeUnlock());
    }
    if (attemptsRemaining > 0) {
      throw buildLocalError('invalid_pin', { attemptsRemaining });
    }
    await dispatch(lockOut());
  };
}

function completeSignIn(
  profile: ProfileSchema,
  pin: string,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const token = selectToken(getState());
    if (!token || selectAuthStatus(getState()) !== 'pinRequired') {
      return;
    }
    await saveToken(services, token);
    await dispatch(updateOfflinePin(profile, pin));
    dispatch(profileReceived(profile));
    dispatch(onboardingStarted());
    dispatch(sessionActivated({ token }));
  };
}

function updateOfflinePin(
  { user }: ProfileSchema,
  pin: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, services) => {
    const isStaff = user.email !== null;
    if (isStaff) {
      await saveOfflinePin(services, pin);
    }
  };
}

function submitPin(pin: string): AppThunk<Promise<ProfileSchema>> {
  return dispatch =>
    dispatch(
      api.endpoints.unlockWithPin.initiate({ pinUnlockBody: { pin } }),
    ).unwrap();
}

function submitNewPin(
  setPinBody: SetPinBody,
): AppThunk<Promise<ProfileSchema>> {
  return dispatch =>
    dispatch(api.endpoints.setPin.initiate({ setPinBody })).unwrap();
}

function isOutage(error: unknown): boolean {
  return (
    isApiError(error) &&
    (error.status === null || error.status >= MIN_SERVER_ERROR_STATUS)
  );
}

function buildLocalError(code: string, details = {}): ApiError {
  return { status: null, code, details };
}
