import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import type { StudentDaySchema } from '../src/redux/api/generated-api';
import { networkChanged } from '../src/redux/slices/connection-slice';
import { selectPendingEvents } from '../src/redux/slices/event-queue-slice';
import { acceptCheckIns, createSnapshot, createStudent } from './desk';
import { mockApi } from './fake-api';
import { createProfile } from './profiles';
import { renderScreen } from './render';

/** Renders Desk or Today. Unless isOnline, it then goes offline, so that events stay queued. */
export async function renderDeskScreen(
  component: ComponentType,
  {
    students = [createStudent('Maya Okafor')],
    days = [] as StudentDaySchema[],
    profile = createProfile('desk'),
    isOnline = false,
  } = {},
) {
  const requests = mockApi({
    'GET /students': { items: students },
    'GET /attendance/days': createSnapshot(days),
    'POST /attendance/events': acceptCheckIns,
  });
  const view = await renderScreen(component, { profile });
  await act(async () => view.store.dispatch(networkChanged(isOnline)));
  return {
    ...view,
    requests,
    listQueuedEvents: () =>
      selectPendingEvents(view.store.getState()).map(event => event.body),
  };
}

/** Presses the last element with that text, which is in the top sheet if one is open. */
export async function pressText(text: string) {
  await act(async () => fireEvent.press(screen.getAllByText(text).at(-1)));
}
