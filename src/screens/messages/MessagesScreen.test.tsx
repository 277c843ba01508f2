import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  flushAsyncWork,
  pressButton,
} from '../../../test/actions';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import {
  createMessage,
  createPage,
  MESSAGES_ROUTE,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { appLocked } from '../../redux/slices/auth-slice';
import { messageSubmitted } from '../../redux/slices/pending-messages-slice';
import { createSocketAction } from '../../redux/socket-events';
import { MessagesScreen } from './MessagesScreen';

const CLOCK_POLL_INTERVAL_MS = 10_000;

function renderMessagesScreen() {
  return renderScreen(MessagesScreen, { profile: createProfile('guardian') });
}

async function sendMessage(body: string) {
  fireEvent.changeText(screen.getByLabelText('Message the front desk'), body);
  await pressButton('Send');
}

it('separates days in the center’s time zone', async () => {
  mockApi({
    [MESSAGES_ROUTE]: createPage([
      createMessage({ id: '3', sentAt: '2027-01-13T04:59:00Z' }),
      createMessage({ id: '2', sentAt: '2027-01-12T15:00:00Z' }),
      createMessage({ id: '1', sentAt: '2027-01-11T15:00:00Z' }),
    ]),
  });

  await renderMessagesScreen();

  const separators = screen.getAllByText(/^(Today|Yesterday|Monday)$/);
  expect(separators.map(({ props }) => props.children)).toEqual([
    'Yesterday',
    'Monday',
  ]);
});

it('shows a message as sending until the server answers', async () => {
  mockApi({
    [MESSAGES_ROUTE]: createPage([]),
    'POST /messages': () => new Promise(() => {}),
  });
  await renderMessagesScreen();

  await sendMessage('Running late');

  expect(screen.getByText('Running late')).toBeOnTheScreen();
  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

it('shows an unsent message even if the thread cannot load', async () => {
  mockApi({
    [MESSAGES_ROUTE]: throwNetworkError,
    'POST /messages': throwNetworkError,
  });
  await renderMessagesScreen();

  await sendMessage('Running late');

  expect(screen.getByText('Running late')).toBeOnTheScreen();
  expect(screen.getByText('Not sent')).toBeOnTheScreen();
});

it('keeps an unsent message under the day it was written', async () => {
  mockApi({
    [MESSAGES_ROUTE]: createPage([]),
    'POST /messages': throwNetworkError,
  });
  await renderMessagesScreen();
  await sendMessage('Ruth is picking up today.');

  jest.setSystemTime(new Date('2027-01-14T21:00:00Z'));
  await advanceTime(CLOCK_POLL_INTERVAL_MS);

  expect(screen.getByText('Yesterday')).toBeOnTheScreen();
});

it('shows no day for an unsent message without writtenAt', async () => {
  mockApi({
    [MESSAGES_ROUTE]: createPage([]),
    'POST /messages': throwNetworkError,
  });
  const { store } = await renderMessagesScreen();

  act(() => {
    store.dispatch(
      messageSubmitted({
        clientMessageId: 'first',
        threadId: THREAD_ID,
        channel: 'app',
        body: 'Ruth is picking up today.',
        userId: 'user-1',
        membershipId: THREAD_ID,
        writtenAt: null,
      }),
    );
  });
  await flushAsyncWork();

  expect(screen.getByText('Written earlier')).toBeOnTheScreen();
});

it('retries with the same clientMessageId', async () => {
  const handleSend = jest.fn(throwNetworkError);
  mockApi({ [MESSAGES_ROUTE]: createPage([]), 'POST /messages': handleSend });
  await renderMessagesScreen();
  await sendMessage('Running late');

  await pressButton('Retry');

  const [[firstBody], [secondBody]] = handleSend.mock.calls;
  expect(secondBody).toEqual(firstBody);
});

it('marks the thread read up to the newest staff message', async () => {
  const requests = mockApi({
    [MESSAGES_ROUTE]: createPage([
      createMessage({ id: 'own' }),
      createMessage({ id: 'reply', senderType: 'staff' }),
    ]),
  });

  await renderMessagesScreen();
  await flushAsyncWork();

  expect(requests).toContainEqual({
    route: `PUT /threads/${THREAD_ID}/read`,
    body: { lastMessageId: 'reply' },
  });
});

it('leaves a message unread while the app is locked', async () => {
  const page = createPage([createMessage()]);
  const requests = mockApi({ [MESSAGES_ROUTE]: page });
  const { store } = await renderMessagesScreen();
  const reply = createMessage({ id: 'reply', senderType: 'staff' });
  await act(async () => store.dispatch(appLocked()));

  page.items.unshift(reply);
  await act(async () =>
    store.dispatch(createSocketAction('message:new')(reply)),
  );
  await flushAsyncWork();

  expect(requests.map(({ route }) => route)).not.toContain(
    `PUT /threads/${THREAD_ID}/read`,
  );
});

describe('two messages sent during a slow refetch', () => {
  const SLOW_RESPONSE_MS = 1500;

  async function sendTwoMessages() {
    const storedMessages = [];
    mockApi({
      [MESSAGES_ROUTE]: async () => {
        const page = createPage([...storedMessages]);
        await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
        return page;
      },
      'POST /messages': ({ clientMessageId, body }) => {
        storedMessages.unshift(
          createMessage({ id: body, clientMessageId, body }),
        );
        return storedMessages[0];
      },
    });
    await renderMessagesScreen();
    await advanceTime(SLOW_RESPONSE_MS);
    await sendMessage('First');
    storedMessages.unshift(createMessage({ body: 'From another device' }));
    await sendMessage('Second');
  }

  it('keeps the second one when the stale response is due', async () => {
    await sendTwoMessages();

    await advanceTime(SLOW_RESPONSE_MS);

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('still refetches the thread', async () => {
    await sendTwoMessages();

    await advanceTime(2 * SLOW_RESPONSE_MS);

    expect(screen.getByText('From another device')).toBeOnTheScreen();
  });
});
