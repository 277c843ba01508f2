import { socketConnected } from '../actions';
import { addTagTypes, api } from '../api/generated-api';
import { refetchAllQueries, refetchProfile } from '../api/refetch';
import { selectActiveToken } from '../slices/auth-slice';
import {
  selectIsNetworkConnected,
  socketDisconnected,
} from '../slices/connection-slice';
import { createSocketAction, getSocketActionType } from '../socket-events';
import type { RootState, StartListening } from '../types';
import { matchStateChange } from './state-changes';

// A bulk action, such as inviting every guardian, sends one invalidation per row.
const INVALIDATION_INTERVAL_MS = 1000;

function selectSocketToken(state: RootState): string | null {
  return selectIsNetworkConnected(state) ? selectActiveToken(state) : null;
}

export function registerRealtimeListeners(
  startListening: StartListening,
): void {
  let disconnect: (() => void) | undefined;
  const pendingTags = new Set<string>();
  let isThrottling = false;

  startListening({
    predicate: matchStateChange(selectSocketToken),
    effect(_action, { dispatch, getState, extra: services }) {
      disconnect?.();
      disconnect = undefined;
      dispatch(socketDisconnected());
      const token = selectSocketToken(getState());
      if (!token) {
        return;
      }
      dispatch(refetchProfile());
      disconnect = services.realtime.connect(token, {
        onConnect() {
          dispatch(socketConnected());
          dispatch(refetchAllQueries());
        },
        onDisconnect() {
          dispatch(socketDisconnected());
          // The answer tells an outage from an ended auth session.
          dispatch(refetchProfile());
        },
        onEvent: (name, payload) =>
          dispatch({ type: getSocketActionType(name), payload }),
      });
    },
  });

  startListening({
    actionCreator: createSocketAction('cache:invalidated'),
    async effect({ payload }, { dispatch, delay }) {
      payload.tags.forEach(tag => pendingTags.add(tag));
      if (isThrottling) {
        return;
      }
      isThrottling = true;
      while (pendingTags.size > 0) {
        dispatch(
          api.util.invalidateTags(
            addTagTypes.filter(tag => pendingTags.has(tag)),
          ),
        );
        pendingTags.clear();
        await delay(INVALIDATION_INTERVAL_MS);
      }
      isThrottling = false;
    },
  });
}
