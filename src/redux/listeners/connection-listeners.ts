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
import { matchStateChange } from './state-changes';

function selectShouldProbeServer(state: RootState): boolean {
  return (
    selectActiveToken(state) !== null &&
    selectIsNetworkConnected(state) &&
    !selectIsOnline(state)
  );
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

  startListening({
    predicate: matchStateChange(selectShouldProbeServer),
    async effect(
      _action,
      { dispatch, getState, delay, cancelActiveListeners },
    ) {
      cancelActiveListeners();
      for (
        let attemptCount = 1;
        selectShouldProbeServer(getState());
        attemptCount += 1
      ) {
        await delay(computeBackoffDelayMs(attemptCount));
        await dispatch(refetchProfile());
        if (selectIsOnline(getState())) {
          dispatch(refetchAllQueries());
        }
      }
    },
  });
}
