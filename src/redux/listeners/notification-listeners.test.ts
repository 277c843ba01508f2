import { FakePush } from '../../../dev/FakePush';
import { flushAsyncWork } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import { createProfile } from '../../../test/profiles';
import { createTestStore } from '../../../test/render';
import { socketConnected } from '../actions';
import { createSocketAction } from '../socket-events';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const NOTIFICATION = {
  id: 'n-1',
  category: 'pickup',
  title: 'Maya is ready',
  body: 'Great reading',
  centerId: 'center-1',
  target: 'student',
  targetId: 'student-1',
};
const notificationReceived = createSocketAction('notification:new');

async function dispatchWithPush(push, action) {
  const requests = mockApi({
    'GET /notifications/unacknowledged': { items: [NOTIFICATION] },
    [ACKNOWLEDGE_ROUTE]: new Response(null, { status: 204 }),
  });
  createTestStore({
    profile: createProfile('guardian'),
    services: createFakeServices({ push }),
  }).dispatch(action);
  await flushAsyncWork();
  return requests
    .filter(({ route }) => route === ACKNOWLEDGE_ROUTE)
    .flatMap(({ body }) => body.ids);
}

it('acknowledges a notification that it displayed', async () => {
  expect(
    await dispatchWithPush(new FakePush(), notificationReceived(NOTIFICATION)),
  ).toEqual(['n-1']);
});

it('does not acknowledge a notification that it could not display', async () => {
  expect(
    await dispatchWithPush(
      new FakePush('denied'),
      notificationReceived(NOTIFICATION),
    ),
  ).toEqual([]);
});

it('displays missed notifications after connecting', async () => {
  const push = new FakePush();

  await dispatchWithPush(push, socketConnected());

  expect(push.sentMessages.map(({ payload }) => payload.title)).toEqual([
    'Maya is ready',
  ]);
});
