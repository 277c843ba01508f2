import { flushAsyncWork } from '../../../test/actions';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createFakeServices } from '../../../test/fake-services';
import {
  createMessage,
  createPage,
  MESSAGES_ROUTE,
  THREAD_ID,
} from '../../../test/messaging';
import { saveToken } from '../../services/credentials/stored-session';
import { messagingApi } from '../api/messaging-api';
import {
  messageSubmitted,
  selectPendingMessages,
} from '../slices/pending-messages-slice';
import { createStore, openStore, type AppStore } from '../store';
import { clearCenterData, clearSession } from '../thunks/session-thunks';

const SLOW_RESPONSE_MS = 5000;

async function submitMessage(store: AppStore, clientMessageId: string) {
  store.dispatch(
    messageSubmitted({
      clientMessageId,
      threadId: THREAD_ID,
      channel: 'app',
      body: 'Running late',
    }),
  );
  await flushAsyncWork();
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
  await submitMessage(await openStore(services), 'first');

  const restartedStore = await openStore(services);
  await flushAsyncWork();

  expect(selectPendingMessages(restartedStore.getState())).toMatchObject([
    { clientMessageId: 'first', body: 'Running late', hasFailed: true },
  ]);
});

it('sends a message only after the previous one has an answer', async () => {
  const requests = mockSlowSend();
  const store = createStore(createFakeServices());

  await submitMessage(store, 'first');
  await submitMessage(store, 'second');
  const requestCountBeforeAnswer = requests.length;
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect([requestCountBeforeAnswer, requests.length]).toEqual([1, 2]);
});

it.each([
  ['a sign-out', clearSession],
  ['a switch of center', clearCenterData],
])('does not send a waiting message after %s', async (_name, clearData) => {
  const requests = mockSlowSend();
  const store = createStore(createFakeServices());
  await submitMessage(store, 'first');
  await submitMessage(store, 'second');

  store.dispatch(clearData());
  await jest.advanceTimersByTimeAsync(SLOW_RESPONSE_MS);

  expect(requests).toHaveLength(1);
});

it('keeps an unsent message as failed after a switch of center', async () => {
  mockSlowSend();
  const store = createStore(createFakeServices());
  await submitMessage(store, 'first');

  store.dispatch(clearCenterData());

  expect(selectPendingMessages(store.getState())).toMatchObject([
    { clientMessageId: 'first', body: 'Running late', hasFailed: true },
  ]);
});

it('removes an unsent message on sign-out', async () => {
  mockSlowSend();
  const store = createStore(createFakeServices());
  await submitMessage(store, 'first');

  await store.dispatch(clearSession());

  expect(selectPendingMessages(store.getState())).toEqual([]);
});

it('drops a failed message that the server turns out to have', async () => {
  mockApi({
    'POST /messages': throwNetworkError,
    [MESSAGES_ROUTE]: createPage([createMessage({ clientMessageId: 'first' })]),
  });
  const store = createStore(createFakeServices());
  await submitMessage(store, 'first');

  store.dispatch(messagingApi.endpoints.listMessagePages.initiate(THREAD_ID));
  await flushAsyncWork();

  expect(selectPendingMessages(store.getState())).toEqual([]);
});
