import notifee, {
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { createNativePushService } from './native-push-service';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const PAYLOAD = {
  id: 'n-1',
  title: 'Maya is ready',
  body: 'Great reading',
  centerId: 'center-1',
  target: 'student',
  targetId: 'student-1',
};
const MESSAGE = { userId: 'user-1', category: 'pickup', payload: PAYLOAD };
const NOTIFICATION = { data: { message: JSON.stringify(MESSAGE) } };

beforeEach(() => {
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each([
  ['AUTHORIZED', false, true],
  ['AUTHORIZED', true, false],
  ['DENIED', false, false],
])(
  'with status %s and a blocked channel %s reports displayed as %s',
  async (status, isBlocked, expected) => {
    notifee.getNotificationSettings.mockResolvedValue({
      authorizationStatus: AuthorizationStatus[status],
    });
    notifee.isChannelBlocked.mockResolvedValue(isBlocked);

    await expect(
      createNativePushService().send('user-1', 'pickup', PAYLOAD),
    ).resolves.toBe(expected);
  },
);

it('reports a notification that the system refuses as not displayed', async () => {
  notifee.createChannel.mockRejectedValueOnce(new Error('channel refused'));

  await expect(
    createNativePushService().send('user-1', 'pickup', PAYLOAD),
  ).resolves.toBe(false);
});

it('delivers a tap in the background', async () => {
  const listener = jest.fn();
  createNativePushService().onMessage(listener);

  await notifee.onBackgroundEvent.mock.lastCall[0]({
    type: EventType.PRESS,
    detail: { notification: NOTIFICATION },
  });

  expect(listener).toHaveBeenCalledWith(MESSAGE);
});

it('delivers the tap that started the app to a later listener', async () => {
  const listener = jest.fn();
  notifee.getInitialNotification.mockResolvedValue({
    notification: NOTIFICATION,
  });
  const push = createNativePushService();
  await jest.advanceTimersByTimeAsync(0);

  push.onMessage(listener);

  expect(listener).toHaveBeenCalledWith(MESSAGE);
});
