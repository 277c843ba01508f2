import { isAnyOf } from '@reduxjs/toolkit';
import { appForegrounded, appStarted, socketConnected } from '../actions';
import { api, type NotificationSchema } from '../api/generated-api';
import {
  notificationTapped,
  pushPermissionChanged,
} from '../slices/notifications-slice';
import { selectUser } from '../slices/profile-slice';
import { createSocketAction } from '../socket-events';
import type { AppThunk, StartListening } from '../types';

/** Acknowledges only what was displayed, since the server texts or emails any other alert. */
function displayNotifications(
  notifications: NotificationSchema[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { push }) => {
    const ids: string[] = [];
    for (const {
      id,
      category,
      title,
      body,
      centerId,
      target,
      targetId,
    } of notifications) {
      const user = selectUser(getState());
      if (
        user &&
        (await push.send(user.id, category, {
          id,
          title,
          body,
          centerId,
          target,
          targetId,
        }))
      ) {
        ids.push(id);
      }
    }
    if (ids.length > 0) {
      await dispatch(
        api.endpoints.acknowledgeNotifications.initiate(
          { notificationIdsBody: { ids } },
          { track: false },
        ),
      );
    }
  };
}

export function registerNotificationListeners(
  startListening: StartListening,
): void {
  startListening({
    actionCreator: appStarted,
    effect(_action, { dispatch, extra: services }) {
      services.push.onMessage(message => dispatch(notificationTapped(message)));
    },
  });

  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    async effect(_action, { dispatch, extra: services }) {
      dispatch(pushPermissionChanged(await services.push.getPermission()));
    },
  });

  startListening({
    actionCreator: createSocketAction('notification:new'),
    effect: ({ payload }, { dispatch }) =>
      dispatch(displayNotifications([payload])),
  });

  startListening({
    actionCreator: socketConnected,
    async effect(_action, { dispatch }) {
      const result = await dispatch(
        api.endpoints.listUnacknowledgedNotifications.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
      if (result.isSuccess) {
        await dispatch(displayNotifications(result.data.items));
      }
    },
  });

  startListening({
    predicate: (_action, state, previousState) =>
      selectUser(previousState) !== null && selectUser(state) === null,
    effect: (_action, { extra: services }) => services.push.clearMessages(),
  });
}
