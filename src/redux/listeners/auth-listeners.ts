import { AppState, Linking } from 'react-native';
import { recordServerContact } from '../../services/credentials/offline-pin';
import { parseInviteLink } from '../../utils/invite-links';
import { appStarted, tokenRejected } from '../actions';
import {
  END_REASONS,
  appLocked,
  inviteLinkOpened,
  otherCenterOffered,
  selectActiveToken,
  type EndReason,
} from '../slices/auth-slice';
import { serverReachabilityChanged } from '../slices/connection-slice';
import {
  selectMembership,
  selectUserIdentifier,
} from '../slices/profile-slice';
import { createSocketAction } from '../socket-events';
import {
  clearCenterData,
  clearSession,
  lockOut,
  restoreSession,
} from '../thunks/session-thunks';
import type {
  AppDispatch,
  AppThunk,
  RootState,
  StartListening,
} from '../types';

const BACKGROUND_LOCK_DELAY_MS = 5 * 60 * 1000;

/** Compares times on return, because timers do not run while the app is suspended. */
function watchBackgroundDuration(dispatch: AppDispatch): void {
  let backgroundedAt: number | null = null;
  AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      backgroundedAt ??= Date.now();
    } else if (appState === 'active' && backgroundedAt !== null) {
      const elapsedMs = Date.now() - backgroundedAt;
      backgroundedAt = null;
      // A negative duration means that the device's clock was set back.
      if (elapsedMs < 0 || elapsedMs >= BACKGROUND_LOCK_DELAY_MS) {
        dispatch(appLocked());
      }
    }
  });
}

async function watchInviteLinks(dispatch: AppDispatch): Promise<void> {
  function handleUrl(url?: string | null) {
    const audience = url && parseInviteLink(url);
    if (audience) {
      dispatch(inviteLinkOpened(audience));
    }
  }
  Linking.addEventListener('url', event => handleUrl(event.url));
  handleUrl(await Linking.getInitialURL());
}

function parseEndReason(serverReason: unknown): EndReason | null {
  if (serverReason === 'signed_out') {
    return null;
  }
  return END_REASONS.find(reason => reason === serverReason) ?? 'expired';
}

/** Takes the payload of auth:ended, or the equivalent details of a 401 response. */
function handleTermination({
  reason,
  hasOtherMembership,
}: Record<string, unknown>): AppThunk<Promise<void>> {
  return (dispatch, getState) => {
    const identifier = selectUserIdentifier(getState());
    const removal = dispatch(
      clearSession(parseEndReason(reason), {
        hasOtherMembership: Boolean(hasOtherMembership),
      }),
    );
    if (hasOtherMembership && identifier) {
      dispatch(otherCenterOffered({ identifier }));
    }
    return removal;
  };
}

function hasLeftMembership(
  state: RootState,
  previousState: RootState,
): boolean {
  const previousMembership = selectMembership(previousState);
  return (
    previousMembership !== null &&
    previousMembership.id !== selectMembership(state)?.id
  );
}

export function registerAuthListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    async effect(_action, { dispatch }) {
      watchBackgroundDuration(dispatch);
      await dispatch(restoreSession());
      await watchInviteLinks(dispatch);
    },
  });

  startListening({
    actionCreator: tokenRejected,
    effect: ({ payload: error }, { dispatch }) =>
      dispatch(
        error.code === 'pin_locked'
          ? lockOut()
          : handleTermination(error.details),
      ),
  });

  startListening({
    actionCreator: createSocketAction('auth:ended'),
    effect: ({ payload }, { dispatch }) => dispatch(handleTermination(payload)),
  });

  // Follows the profile, so that it also covers a switch whose response was lost.
  startListening({
    predicate: (_action, state, previousState) =>
      hasLeftMembership(state, previousState),
    effect: (_action, { dispatch }) => dispatch(clearCenterData()),
  });

  startListening({
    actionCreator: serverReachabilityChanged,
    effect({ payload: isReachable }, { getState, extra: services }) {
      if (isReachable && selectActiveToken(getState())) {
        recordServerContact(services);
      }
    },
  });
}
