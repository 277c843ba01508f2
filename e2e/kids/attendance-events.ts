import { randomUUID } from 'node:crypto';
import { callApi, type DemoCenter } from '../support/api';

const MINUTE_MS = 60_000;

export function buildEvent(
  studentId: string,
  type: string,
  minutesAgo = 0,
  fields = {},
) {
  const at = new Date(Date.now() - minutesAgo * MINUTE_MS).toISOString();
  return { clientEventId: randomUUID(), type, studentId, at, ...fields };
}

export function syncEvents(center: DemoCenter, events: object[]) {
  return callApi('POST /attendance/events', {
    account: center.admin,
    body: { events },
  });
}
