import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type {
  PushMessage,
  PushPermission,
} from '../../services/push/push-service';

interface NotificationsState {
  permission: PushPermission | null;
  /** A tapped notification whose screen opens once the app is unlocked. */
  tappedMessage: PushMessage | null;
}

const initialState: NotificationsState = {
  permission: null,
  tappedMessage: null,
};

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    pushPermissionChanged(state, action: PayloadAction<PushPermission>) {
      state.permission = action.payload;
    },
    notificationTapped(state, action: PayloadAction<PushMessage>) {
      state.tappedMessage = action.payload;
    },
    notificationTapHandled(state) {
      state.tappedMessage = null;
    },
  },
  selectors: {
    selectPushPermission: state => state.permission,
    selectTappedMessage: state => state.tappedMessage,
  },
});

export const {
  pushPermissionChanged,
  notificationTapped,
  notificationTapHandled,
} = notificationsSlice.actions;
export const { selectPushPermission, selectTappedMessage } =
  notificationsSlice.selectors;
