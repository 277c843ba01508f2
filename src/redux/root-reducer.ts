import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api/generated-api';
import { authSlice } from './slices/auth-slice';
import { clockSlice } from './slices/clock-slice';
import { connectionSlice } from './slices/connection-slice';
import { deskCacheSlice } from './slices/desk-cache-slice';
import { eventQueueSlice } from './slices/event-queue-slice';
import { notificationsSlice } from './slices/notifications-slice';
import { pendingMessagesSlice } from './slices/pending-messages-slice';
import { preferencesSlice } from './slices/preferences-slice';
import { profileSlice } from './slices/profile-slice';
import { unsentNoticeSlice } from './slices/unsent-notice-slice';

export const rootReducer = combineSlices(
  api,
  authSlice,
  clockSlice,
  connectionSlice,
  deskCacheSlice,
  eventQueueSlice,
  notificationsSlice,
  pendingMessagesSlice,
  preferencesSlice,
  profileSlice,
  unsentNoticeSlice,
);
