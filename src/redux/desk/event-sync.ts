import { createAction } from '@reduxjs/toolkit';
import type { QueuedEvent } from '../../services/sync/event-queue-storage';
import { getErrorCode } from '../../utils/api-errors';
import { deskApi } from '../api/desk-api';
import type { EventResultStatus } from '../api/generated-api';
import { selectServerOffsetMs } from '../slices/clock-slice';
import { daysUpdated } from '../slices/desk-cache-slice';
import {
  selectEventQueue,
  selectPendingEvents,
} from '../slices/event-queue-slice';
import type { AppThunk } from '../types';
import { selectQueueCenterId, updateEventQueue } from './event-queue';

const MAX_BATCH_SIZE = 200;
const MAX_CLOCK_LEAD_MS = 10_000;
const INVALID_BATCH_CODE = 'validation_failed';

interface EventResult {
  clientEventId: string;
  status: EventResultStatus;
  code?: string | null;
}

/** Ends the current backoff delay. */
export const syncRequested = createAction('eventQueue/syncRequested');

/** Dequeues each event of batch that has a result, and counts a try for the others. */
function settleBatch(
  batch: QueuedEvent[],
  results: EventResult[],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const queue = selectEventQueue(getState());
    const sentIds = new Set(batch.map(event => event.body.clientEventId));
    const resultById = new Map(
      results.map(result => [result.clientEventId, result]),
    );
    const pendingEvents: QueuedEvent[] = [];
    const rejectedEvents = [...queue.rejectedEvents];
    for (const event of queue.pendingEvents) {
      const result = resultById.get(event.body.clientEventId);
      if (!sentIds.has(event.body.clientEventId)) {
        pendingEvents.push(event);
      } else if (!result) {
        pendingEvents.push({ ...event, tries: event.tries + 1 });
      } else if (result.status === 'rejected') {
        rejectedEvents.push({ ...event, code: result.code ?? 'unknown' });
      }
    }

    // The server has replaced any future time, so later events need not follow it.
    const maxEventTimeMs =
      Date.now() + selectServerOffsetMs(getState()) + MAX_CLOCK_LEAD_MS;
    const lastEventTimeMs =
      pendingEvents.length === 0
        ? Math.min(queue.lastEventTimeMs, maxEventTimeMs)
        : queue.lastEventTimeMs;

    dispatch(
      updateEventQueue({ pendingEvents, rejectedEvents, lastEventTimeMs }),
    );
    return [...sentIds].every(id => resultById.has(id));
  };
}

/** Sends the oldest batchSize events. Resolves to whether the server answered for all of them. */
export function sendEventBatch(
  batchSize = MAX_BATCH_SIZE,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const centerId = selectQueueCenterId(getState());
    const batch = selectPendingEvents(getState()).slice(0, batchSize);
    const events = batch.map(event => event.body);
    const { data, error } = await dispatch(
      deskApi.endpoints.syncAttendanceEvents.initiate(
        { attendanceEventBatchBody: { events } },
        { track: false },
      ),
    );

    // After a sign-out or a center switch the batch stays stored, and is replayed later.
    if (selectQueueCenterId(getState()) !== centerId) {
      return false;
    }
    if (getErrorCode(error) === INVALID_BATCH_CODE) {
      // One invalid event fails its whole batch. Halving the batch isolates it.
      if (batch.length > 1) {
        return dispatch(sendEventBatch(Math.ceil(batch.length / 2)));
      }
      const rejections = events.map<EventResult>(({ clientEventId }) => ({
        clientEventId,
        status: 'rejected',
        code: INVALID_BATCH_CODE,
      }));
      return dispatch(settleBatch(batch, rejections));
    }
    // The days are stored first, so that a restart in between shows no outdated status.
    dispatch(daysUpdated(data?.days ?? []));
    return dispatch(settleBatch(batch, data?.results ?? []));
  };
}
