import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { computeBackoffDelayMs } from '../../utils/backoff';
import { appForegrounded, appStarted, centerDataCleared } from '../actions';
import { api } from '../api/generated-api';
import {
  readDeskCache,
  removeDeskCache,
  writeDeskCache,
} from '../desk/desk-cache-storage';
import { loadEventQueue, selectQueueCenterId } from '../desk/event-queue';
import { sendEventBatch, syncRequested } from '../desk/event-sync';
import { selectActiveToken } from '../slices/auth-slice';
import {
  selectIsNetworkConnected,
  selectIsOnline,
} from '../slices/connection-slice';
import {
  daysUpdated,
  deskCacheRestored,
  rosterReceived,
  snapshotReceived,
} from '../slices/desk-cache-slice';
import { selectQueuedEventCount } from '../slices/event-queue-slice';
import { selectMembership } from '../slices/profile-slice';
import { createSocketAction } from '../socket-events';
import type { RootState, StartListening } from '../types';
import { matchStateChange } from './state-changes';

const DAY_EVENT_NAMES = ['attendance:updated', 'signal:updated'] as const;

function selectIsStaff(state: RootState): boolean {
  const membership = selectMembership(state);
  return membership !== null && membership.role !== 'guardian';
}

function selectShouldSync(state: RootState): boolean {
  return (
    selectQueuedEventCount(state) > 0 &&
    selectActiveToken(state) !== null &&
    selectIsNetworkConnected(state)
  );
}

function shouldEndBackoff(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    isAnyOf(syncRequested, appForegrounded)(action) ||
    matchStateChange(selectIsOnline)(action, state, previousState) ||
    matchStateChange(selectShouldSync)(action, state, previousState)
  );
}

function registerQueueListeners(startListening: StartListening): void {
  startListening({
    predicate: matchStateChange(selectQueueCenterId),
    effect: (_action, { dispatch }) => dispatch(loadEventQueue()),
  });

  // One batch at a time keeps the events in order.
  let isSyncing = false;
  startListening({
    predicate: (_action, state) => !isSyncing && selectShouldSync(state),
    async effect(_action, listener) {
      isSyncing = true;
      try {
        let failedAttemptCount = 0;
        while (selectShouldSync(listener.getState())) {
          const isAnswered = await listener.dispatch(sendEventBatch());
          failedAttemptCount = isAnswered ? 0 : failedAttemptCount + 1;
          if (!isAnswered) {
            await listener.condition(
              shouldEndBackoff,
              computeBackoffDelayMs(failedAttemptCount),
            );
          }
        }
      } finally {
        isSyncing = false;
      }
    },
  });
}

function registerCacheUpdateListeners(startListening: StartListening): void {
  startListening({
    matcher: api.endpoints.listStudents.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      if (selectIsStaff(getState())) {
        dispatch(rosterReceived(payload.items));
      }
    },
  });

  startListening({
    matcher: api.endpoints.listAttendanceDays.matchFulfilled,
    effect({ payload }, { dispatch, getState }) {
      if (selectIsStaff(getState())) {
        dispatch(snapshotReceived(payload));
      }
    },
  });

  for (const eventName of DAY_EVENT_NAMES) {
    startListening({
      actionCreator: createSocketAction(eventName),
      effect({ payload }, { dispatch, getState }) {
        if (selectIsStaff(getState())) {
          dispatch(daysUpdated([payload]));
        }
      },
    });
  }
}

function registerCacheStorageListeners(startListening: StartListening): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      dispatch(deskCacheRestored(readDeskCache(services.storage)));
    },
  });

  startListening({
    matcher: isAnyOf(rosterReceived, snapshotReceived, daysUpdated),
    effect(_action, { getState, getOriginalState, extra: services }) {
      writeDeskCache(
        services.storage,
        getState().deskCache,
        getOriginalState().deskCache,
      );
    },
  });

  startListening({
    actionCreator: centerDataCleared,
    effect: (_action, { extra: services }) => removeDeskCache(services.storage),
  });
}

export function registerDeskListeners(startListening: StartListening): void {
  registerQueueListeners(startListening);
  registerCacheUpdateListeners(startListening);
  registerCacheStorageListeners(startListening);
}
