import { createAction } from '@reduxjs/toolkit';
import type { SocketEvents } from './api/generated-api';

export function getSocketActionType(eventName: string): string {
  return `socket/${eventName}`;
}

/** Returns the action that is dispatched for each socket event named eventName. */
export function createSocketAction<EventName extends keyof SocketEvents>(
  eventName: EventName,
) {
  return createAction<SocketEvents[EventName]>(getSocketActionType(eventName));
}
