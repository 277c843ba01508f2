import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  EMPTY_EVENT_QUEUE,
  type EventQueue,
} from '../../services/sync/event-queue-storage';

/** A copy of the current center's stored queue. It changes only after the stored one has. */
export const eventQueueSlice = createSlice({
  name: 'eventQueue',
  initialState: EMPTY_EVENT_QUEUE,
  reducers: {
    eventQueueChanged: (_state, action: PayloadAction<EventQueue>) =>
      action.payload,
  },
  selectors: {
    selectEventQueue: state => state,
    selectPendingEvents: state => state.pendingEvents,
    selectRejectedEvents: state => state.rejectedEvents,
    selectHasUnreadableEvents: state => state.hasUnreadableEvents,
    selectQueuedEventCount: state => state.pendingEvents.length,
    selectIsSyncFailing: state =>
      state.pendingEvents.some(event => event.tries > 0),
  },
});

export const { eventQueueChanged } = eventQueueSlice.actions;
export const {
  selectEventQueue,
  selectPendingEvents,
  selectRejectedEvents,
  selectHasUnreadableEvents,
  selectQueuedEventCount,
  selectIsSyncFailing,
} = eventQueueSlice.selectors;
