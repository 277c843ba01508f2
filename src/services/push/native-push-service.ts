import { Linking } from 'react-native';
import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type Event,
  type Notification,
  type NotificationSettings,
} from 'react-native-notify-kit';
import { i18n } from '../../i18n/i18n';
import {
  pushMessageSchema,
  type PushMessage,
  type PushPermission,
  type PushService,
} from './push-service';

function readPermission({
  authorizationStatus,
}: NotificationSettings): PushPermission {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
    return 'undetermined';
  }
  return authorizationStatus === AuthorizationStatus.AUTHORIZED
    ? 'granted'
    : 'denied';
}

async function getPermission(): Promise<PushPermission> {
  return readPermission(await notifee.getNotificationSettings());
}

async function displayMessage(message: PushMessage): Promise<boolean> {
  const { category, payload } = message;
  await notifee.createChannel({
    id: category,
    name: i18n.t(`notifications.categories.${category}`),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
  });
  if (
    (await getPermission()) !== 'granted' ||
    (await notifee.isChannelBlocked(category))
  ) {
    return false;
  }
  await notifee.displayNotification({
    id: payload.id,
    title: payload.title,
    body: payload.body,
    data: { message: JSON.stringify(message) },
    android: {
      channelId: category,
      // After a lost acknowledgement, the server sends the same notification again.
      onlyAlertOnce: true,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      style: {
        type: AndroidStyle.BIGTEXT,
        text: payload.body || payload.title,
      },
    },
    ios: { sound: 'default' },
  });
  return true;
}

/** Shows local notifications. Call it once, at startup, so that it receives background taps. */
export function createNativePushService(): PushService {
  let currentListener: ((message: PushMessage) => void) | undefined;
  let undeliveredMessage: PushMessage | undefined;

  function deliverMessage() {
    if (currentListener && undeliveredMessage) {
      currentListener(undeliveredMessage);
      undeliveredMessage = undefined;
    }
  }

  function handleTap(notification: Notification | undefined) {
    const serializedMessage = notification?.data?.message;
    if (typeof serializedMessage === 'string') {
      undeliveredMessage = pushMessageSchema.safeParse(
        JSON.parse(serializedMessage),
      ).data;
      deliverMessage();
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => handleTap(initial?.notification));

  return {
    register: async () => readPermission(await notifee.requestPermission()),
    getPermission,
    openSettings: () => Linking.openSettings(),
    // A notification that the system refuses stays unacknowledged, and does not block the next.
    send: (userId, category, payload) =>
      displayMessage({ userId, category, payload }).catch(() => false),
    onMessage(listener) {
      currentListener = listener;
      deliverMessage();
      return () => {
        currentListener = undefined;
      };
    },
    clearMessages: () => notifee.cancelAllNotifications(),
  };
}
