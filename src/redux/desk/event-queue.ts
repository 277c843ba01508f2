import { v4 as generateUuid } from 'uuid';
import {
  EMPTY_EVENT_QUEUE,
  readEventQueue,
  writeEventQueue,
  type EventBody,
  type EventQueue,
  type QueuedEvent,
} from '../../services/sync/event-queue-storage';
import { hasDeskAccess } from '../roles';
import { selectServerOffsetMs } from '../slices/clock-slice';
import {
  eventQueueChanged,
  selectEventQueue,
  selectRejectedEvents,
} from '../slices/event-queue-slice';
import { selectMembership } from '../slices/profile-slice';
import type { AppThunk, RootState } from '../types';

export type EventDetails = Omit<
  EventBody,
  'clientEventId' | 'studentId' | 'at' | 'recordedById'
>;

export interface EventSubject {
  student: { id: string; name: string };
  /** The date of the attendance that the event changes. */
  date: string;
}

/** The center whose queue is loaded, or null unless the member may record attendance. */
export function selectQueueCenterId(state: RootState): string | null {
  const membership = selectMembership(state);
  return membership && hasDeskAccess(membership.role)
    ? membership.center.id
    : null;
}

export function loadEventQueue(): AppThunk {
  return (dispatch, getState, { storage }) => {
    const centerId = selectQueueCenterId(getState());
    dispatch(
      eventQueueChanged(
        centerId ? readEventQueue(storage, centerId) : EMPTY_EVENT_QUEUE,
      ),
    );
  };
}

/** Writes changes to storage and then to the store, so no screen shows an unsaved event. */
export function updateEventQueue(changes: Partial<EventQueue>): AppThunk {
  return (dispatch, getState, { storage }) => {
    const centerId = selectQueueCenterId(getState());
    if (!centerId) {
      throw new Error('updateEventQueue requires an admin or desk membership');
    }
    const queue = { ...selectEventQueue(getState()), ...changes };
    writeEventQueue(storage, centerId, queue);
    dispatch(eventQueueChanged(queue));
  };
}

/** Appends an event to the queue, and returns its clientEventId. */
export function enqueueEvent(
  { student, date }: EventSubject,
  details: EventDetails,
): AppThunk<string> {
  return (dispatch, getState) => {
    const membership = selectMembership(getState());
    if (!membership) {
      throw new Error('enqueueEvent requires a signed-in membership');
    }
    const { pendingEvents, lastEventTimeMs } = selectEventQueue(getState());
    const serverTimeMs = Date.now() + selectServerOffsetMs(getState());
    const eventTimeMs = Math.max(serverTimeMs, lastEventTimeMs + 1);
    const event: QueuedEvent = {
      body: {
        ...details,
        clientEventId: generateUuid(),
        studentId: student.id,
        at: new Date(eventTimeMs).toISOString(),
        recordedById: membership.id,
      },
      date,
      studentName: student.name,
      recordedByName: membership.name,
      tries: 0,
    };
    dispatch(
      updateEventQueue({
        pendingEvents: [...pendingEvents, event],
        lastEventTimeMs: eventTimeMs,
      }),
    );
    return event.body.clientEventId;
  };
}

export function dismissRejectedEvent(clientEventId: string): AppThunk {
  return (dispatch, getState) => {
    const rejectedEvents = selectRejectedEvents(getState()).filter(
      event => event.body.clientEventId !== clientEventId,
    );
    dispatch(updateEventQueue({ rejectedEvents }));
  };
}
