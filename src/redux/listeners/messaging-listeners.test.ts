import { flushAsyncWork } from '../../../test/actions';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import {
  createMessage,
  createPage,
  MESSAGES_ROUTE,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { saveToken } from '../../services/credentials/stored-session';
import { messagingApi } from '../api/messaging-api';
import { selectPendingMessages } from '../slices/pending-messages-slice';
import { profileReceived } from '../slices/profile-slice';
import { openStore, type AppStore } from '../store';
import { submitMessage } from '../thunks/message-thunks';
import { clearCenterData, clearSession } from '../thunks/session-thunks';

const SLOW_RESPONSE_MS = 5000;

async function submitTestMessage(store: AppStore, clientMessageId: string) {
  store.dispatch(
    submitMessage({
      clientMessageId,
      threadId: THREAD_ID,
      channel: 'app',
      body: 'Running late',
    }),
  );
  await flushAsyncWork();
}

async function openGuardianStore(services = createFakeServices()) {
  const store = await openStore(services);
  await flushAsyncWork();
  store.dispatch(profileReceived(createProfile('guardian')));
  return store;
}

function mockSlowSend() {
  return mockApi({
    'POST /messages': async ({ clientMessageId }) => {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
      return createMessage({ clientMessageId });
    },
  });
}

it('keeps a message that was in flight as failed after a restart', async () => {
  mockSlowSend();
  const services = createFakeServices();
  await saveToken(services, 'test-token');
  await submitTestMessage(await openGuardianStore(services), 'first');

  const restartedStore = await openStore(services);
  await flushAsyncWork();

  expect(selectPendingMessages(restartedStore.getState())).toMatchObject([
    { clientMessageId: 'first', body: 'Running late', hasFailed: true },
  ]);
});

it('sends a message only after the previous one has an answer', async () => {
  const requests = mockSlowSend();
  const store = await openGuardianStore();

  await submitTestMessage(store, 'first');
  await submitTestMessage(store, 'second');
  const requestCountBeforeAnswer = requests.length;
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect([requestCountBeforeAnswer, requests.length]).toEqual([1, 2]);
});

it.each([
  ['a forced sign-out', () => clearSession('expired')],
  ['a switch of center', clearCenterData],
])('does not send a waiting message after %s', async (_name, clearData) => {
  const requests = mockSlowSend();
  const store = await openGuardianStore();
  await submitTestMessage(store, 'first');
  await submitTestMessage(store, 'second');

  store.dispatch(clearData());
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(requests).toHaveLength(1);
});

it('keeps an unsent message as failed after a switch of center', async () => {
  mockSlowSend();
  const store = await openGuardianStore();
  await submitTestMessage(store, 'first');

  store.dispatch(clearCenterData());

  expect(selectPendingMessages(store.getState())).toMatchObject([
    { clientMessageId: 'first', body: 'Running late', hasFailed: true },
  ]);
});

it('drops a failed message that the server turns out to have', async () => {
  mockApi({
    'POST /messages': throwNetworkError,
    [MESSAGES_ROUTE]: createPage([createMessage({ clientMessageId: 'first' })]),
  });
  const store = await openGuardianStore();
  await submitTestMessage(store, 'first');

  store.dispatch(messagingApi.endpoints.listMessagePages.initiate(THREAD_ID));
  await flushAsyncWork();

  expect(selectPendingMessages(store.getState())).toEqual([]);
});
