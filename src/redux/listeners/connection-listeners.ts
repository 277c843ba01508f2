import { AppState } from 'react-native';
import { computeBackoffDelayMs } from '../../utils/backoff';
import { appForegrounded, appStarted } from '../actions';
import { refetchAllQueries, refetchProfile } from '../api/refetch';
import { selectActiveToken } from '../slices/auth-slice';
import {
  networkChanged,
  selectIsNetworkConnected,
  selectIsOnline,
} from '../slices/connection-slice';
import type { RootState, StartListening } from '../types';

const BACKOFF_RESET_DELAY_MS = 30_000;

function selectShouldProbeServer(state: RootState): boolean {
  return (
    selectActiveToken(state) !== null &&
    selectIsNetworkConnected(state) &&
    !selectIsOnline(state)
  );
}

/** Probes the server during an outage, and refetches every query after it, whatever ended it. */
function registerOutageListener(startListening: StartListening): void {
  // Spans outages, so that one route that always fails cannot cause a refetch every second.
  let attemptCount = 0;

  startListening({
    predicate: (_action, state, previousState) =>
      selectShouldProbeServer(state) && !selectShouldProbeServer(previousState),
    async effect(
      _action,
      { dispatch, getState, delay, cancelActiveListeners },
    ) {
      cancelActiveListeners();
      while (selectShouldProbeServer(getState())) {
        await delay(computeBackoffDelayMs(attemptCount + 1));
        attemptCount += 1;
        if (selectShouldProbeServer(getState())) {
          await dispatch(refetchProfile());
        }
      }
      if (selectActiveToken(getState()) && selectIsOnline(getState())) {
        dispatch(refetchAllQueries());
      }
      await delay(BACKOFF_RESET_DELAY_MS);
      attemptCount = 0;
    },
  });
}

export function registerConnectionListeners(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      services.network.onChange(isConnected =>
        dispatch(networkChanged(isConnected)),
      );
      AppState.addEventListener('change', appState => {
        if (appState === 'active') {
          dispatch(appForegrounded());
        }
      });
    },
  });

  startListening({
    actionCreator: appForegrounded,
    effect(_action, { dispatch, getState }) {
      if (selectActiveToken(getState())) {
        dispatch(refetchAllQueries());
      }
    },
  });

  registerOutageListener(startListening);
}
