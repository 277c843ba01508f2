import {
  loadLockedOutIdentifier,
  loadToken,
  removeStoredSession,
  saveLockedOutIdentifier,
} from '../../services/credentials/stored-session';
import { centerDataCleared } from '../actions';
import { api, type MembershipSummarySchema } from '../api/generated-api';
import { refetchProfile } from '../api/refetch';
import { limitWaitTime } from '../api/request-timeout';
import {
  endReasonChanged,
  lockedOut,
  selectSignInIdentifier,
  sessionRestored,
  signedOut,
  type EndReason,
} from '../slices/auth-slice';
import { selectPendingMessages } from '../slices/pending-messages-slice';
import { onboardingStepChanged } from '../slices/preferences-slice';
import {
  profileReceived,
  selectMembership,
  selectUserIdentifier,
} from '../slices/profile-slice';
import type { AppThunk } from '../types';
import { applyMessageRetention, deleteUnsentMessages } from './message-thunks';

/** Enters the state that this device has stored: locked, locked out or signed out. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const token = await loadToken(services);
    const identifier = loadLockedOutIdentifier(services);
    if (token) {
      dispatch(sessionRestored({ token }));
      // Reveals a revocation before anyone types a PIN.
      dispatch(refetchProfile());
    } else if (identifier) {
      dispatch(lockedOut({ identifier }));
    } else {
      // A stored user with unsent messages and no token did not sign out: the token is unreadable.
      const hasUnsentMessages = selectPendingMessages(getState()).length > 0;
      await dispatch(clearSession(hasUnsentMessages ? 'expired' : null));
    }
  };
}

export function clearCenterData(): AppThunk {
  return dispatch => {
    dispatch(centerDataCleared());
    dispatch(api.util.resetApiState());
  };
}

/** Removes the user from this device without calling the server, and explains reason. */
export function clearSession(
  reason: EndReason | null = null,
  { hasOtherMembership = false }: { hasOtherMembership?: boolean } = {},
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    if (reason) {
      dispatch(applyMessageRetention(reason, hasOtherMembership));
    }
    dispatch(signedOut());
    dispatch(endReasonChanged(reason));
    dispatch(clearCenterData());
    await removeStoredSession(services);
  };
}

/** Signs out of this device, also when the server does not answer. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    // Precedes the request, whose 401 would count as a forced sign-out and keep the messages.
    dispatch(deleteUnsentMessages());
    await dispatch(requestSignOut());
    await dispatch(clearSession());
  };
}

/** Discards the token of a verified code and returns to the state before it. */
export function cancelPinStep(): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(requestSignOut());
    await dispatch(restoreSession());
  };
}

function requestSignOut(): AppThunk<Promise<unknown>> {
  return dispatch =>
    Promise.allSettled([
      limitWaitTime(dispatch(api.endpoints.signOut.initiate())),
    ]);
}

/** Discards the token after too many wrong PINs. Unsent work stays for the user's next code. */
export function lockOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const identifier =
      selectSignInIdentifier(getState()) ?? selectUserIdentifier(getState());
    if (!identifier) {
      return dispatch(clearSession('expired'));
    }
    dispatch(lockedOut({ identifier }));
    await removeStoredSession(services);
    saveLockedOutIdentifier(services, identifier);
  };
}

/** Opens the user's membership at centerId. Rejects with the API's error. */
export function switchCenter(centerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const isCenterOpen = () =>
      selectMembership(getState())?.center.id === centerId;
    if (isCenterOpen()) {
      return;
    }
    const { data: profile, error } = await dispatch(
      api.endpoints.switchCenter.initiate({ centerSwitchBody: { centerId } }),
    );
    if (profile) {
      dispatch(profileReceived(profile));
    }
    // The switch drops the socket, whose profile refetch can finish first and abort this request.
    if (!isCenterOpen()) {
      throw error;
    }
  };
}

/** Accepts invite and opens its center. Rejects with the API's error. */
export function joinCenter(
  invite: MembershipSummarySchema,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      api.endpoints.acceptInvite.initiate({ id: invite.id }),
    ).unwrap();
    await dispatch(switchCenter(invite.centerId));
    const membership = selectMembership(getState());
    // Consent to texts is per center, so the one given at sign-in does not cover this center.
    if (membership?.role === 'guardian' && membership.center.smsEnabled) {
      dispatch(onboardingStepChanged('smsOptIn'));
    }
  };
}
