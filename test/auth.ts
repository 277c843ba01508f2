import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import { appStarted } from '../src/redux/actions';
import type { Role } from '../src/redux/api/generated-api';
import { enqueueEvent } from '../src/redux/desk/event-queue';
import { profileReceived } from '../src/redux/slices/profile-slice';
import { createStore } from '../src/redux/store';
import { saveToken } from '../src/services/credentials/stored-session';
import type { Services } from '../src/services/services';
import { flushAsyncWork } from './actions';
import { createFakeServices } from './fake-services';
import { createProfile } from './profiles';

export const VALID_PIN = '482913';
export const INVALID_PIN = '905172';

/** Performs a cold start on the device that services stand for, with role's profile persisted. */
export async function startStore(services: Services, role?: Role) {
  jest.mocked(AppState.addEventListener).mockClear();
  const store = createStore(services);
  if (role) {
    store.dispatch(profileReceived(createProfile(role)));
  }
  store.dispatch(appStarted());
  await flushAsyncWork();
  return store;
}

/** Performs a cold start on a device where role signed in earlier. */
export async function startLockedStore(role: Role) {
  const services = createFakeServices();
  await saveToken(services, 'stored-token');
  return { services, store: await startStore(services, role) };
}

export function changeAppState(appState: AppStateStatus) {
  const subscriptions = jest.mocked(AppState.addEventListener).mock.calls;
  act(() => subscriptions.forEach(([, listener]) => listener(appState)));
}

export async function enterPin(pin: string) {
  for (const digit of pin) {
    fireEvent.press(screen.getByText(digit));
  }
  await flushAsyncWork();
}

export function enqueueCheckIn() {
  const student = { id: 'student-1', name: 'Maya Okafor' };
  return enqueueEvent({ student, date: '2027-01-13' }, { type: 'check_in' });
}
