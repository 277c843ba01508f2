import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import type { Services } from '../services/services';
import { appStarted } from './actions';
import { api } from './api/generated-api';
import { registerAttendanceListeners } from './listeners/attendance-listeners';
import { registerAuthListeners } from './listeners/auth-listeners';
import { registerConnectionListeners } from './listeners/connection-listeners';
import { registerDeskListeners } from './listeners/desk-listeners';
import { registerLanguageListeners } from './listeners/language-listeners';
import { registerMessagingListeners } from './listeners/messaging-listeners';
import { registerNotificationListeners } from './listeners/notification-listeners';
import { registerRealtimeListeners } from './listeners/realtime-listeners';
import { createPersistedReducer } from './persistence';
import type { AppDispatch, RootState } from './types';

const LISTENER_REGISTRARS = [
  registerAuthListeners,
  registerConnectionListeners,
  registerRealtimeListeners,
  registerLanguageListeners,
  registerAttendanceListeners,
  registerDeskListeners,
  registerMessagingListeners,
  registerNotificationListeners,
];

export type AppStore = ReturnType<typeof createStore>;

export function createStore(services: Services) {
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  LISTENER_REGISTRARS.forEach(registerListeners =>
    registerListeners(listeners.startListening),
  );
  return configureStore({
    reducer: createPersistedReducer(services.storage),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk the whole state on each action, which stalls with a large roster.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}

/** Creates the store, restores its persisted state, and starts its listeners. */
export async function openStore(services: Services): Promise<AppStore> {
  await services.storage.open();
  const store = createStore(services);
  await new Promise<void>(resolve => persistStore(store, null, resolve));
  store.dispatch(appStarted());
  return store;
}
