import { screen } from '@testing-library/react-native';
import { createStudent, TODAY } from '../../../test/desk';
import { pressText } from '../../../test/desk-screens';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore, renderScreen } from '../../../test/render';
import type { AttendanceEventBatchBody } from '../../redux/api/generated-api';
import { enqueueEvent } from '../../redux/desk/event-queue';
import { EventQueueScreen } from './EventQueueScreen';

function rejectEvents({ events }: AttendanceEventBatchBody) {
  return {
    results: events.map(({ clientEventId }) => ({
      clientEventId,
      status: 'rejected',
      code: 'unknown_student',
    })),
    days: [],
  };
}

async function renderQueuedCheckOut(respond: unknown) {
  mockApi({ 'POST /attendance/events': respond });
  const store = createTestStore({ profile: createProfile('desk') });
  const subject = { student: createStudent('Maya Okafor'), date: TODAY };
  store.dispatch(
    enqueueEvent(subject, { type: 'check_out', note: 'Great reading' }),
  );
  await renderScreen(EventQueueScreen, { store });
}

it('lists a pending event with its time', async () => {
  await renderQueuedCheckOut(throwNetworkError);

  expect(screen.getByText(/^Check-out · 4:00\sPM$/)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

it('lists a rejected event with its reason and note', async () => {
  await renderQueuedCheckOut(rejectEvents);

  expect(screen.getByText(/no longer on your roster/)).toBeOnTheScreen();
  expect(screen.getByText('Great reading')).toBeOnTheScreen();
});

it('removes a rejected event when it is dismissed', async () => {
  await renderQueuedCheckOut(rejectEvents);

  await pressText('Dismiss');

  expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
});

describe('after a stored queue could not be read', () => {
  async function renderAfterRestart() {
    mockApi({});
    const profile = createProfile('desk');
    const services = createFakeServices();
    services.storage.setItem(
      `event-queue:${profile.membership?.center.id}`,
      '{"version":2}',
    );
    createTestStore({ profile, services });
    await renderScreen(EventQueueScreen, { profile, services });
  }

  it('still tells staff after a restart', async () => {
    await renderAfterRestart();

    expect(screen.getByText(/may not have been saved/)).toBeOnTheScreen();
  });

  it('removes the notice when it is dismissed', async () => {
    await renderAfterRestart();

    await pressText('Dismiss');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
