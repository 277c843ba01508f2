import { storeFamilyDay } from '../api/attendance-api';
import { api } from '../api/generated-api';
import { selectMembership } from '../slices/profile-slice';
import { createSocketAction } from '../socket-events';
import type { StartListening } from '../types';

export function registerAttendanceListeners(
  startListening: StartListening,
): void {
  for (const eventName of ['attendance:updated', 'signal:updated'] as const) {
    startListening({
      actionCreator: createSocketAction(eventName),
      effect({ payload }, { dispatch, getState }) {
        if (selectMembership(getState())?.role !== 'guardian') {
          return;
        }
        dispatch(storeFamilyDay(payload));
        // Updates the history, and a first load that the server answered before this change.
        dispatch(api.util.invalidateTags(['attendance']));
      },
    });
  }

  startListening({
    matcher: api.endpoints.setParentSignal.matchFulfilled,
    effect({ payload }, { dispatch }) {
      dispatch(storeFamilyDay(payload.day));
    },
  });
}
