import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import {
  createMessage,
  createPage,
  createThread,
  MESSAGES_ROUTE,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { ThreadScreen } from './ThreadScreen';

async function renderThreadScreen({
  message = createMessage(),
  thread = createThread(),
  profile = createProfile('desk'),
} = {}) {
  const requests = mockApi({
    [`GET /threads/${THREAD_ID}`]: thread,
    [MESSAGES_ROUTE]: createPage([message]),
  });
  await renderScreen(ThreadScreen, {
    profile,
    params: { guardianId: THREAD_ID },
  });
  await screen.findByText(message.body);
  return requests;
}

it('preselects the thread’s default channel', async () => {
  await renderThreadScreen();

  expect(screen.getByRole('radio', { name: 'Email' })).toBeChecked();
});

it('asks for a message, not a reply, in an empty thread', async () => {
  mockApi({
    [`GET /threads/${THREAD_ID}`]: createThread(),
    [MESSAGES_ROUTE]: createPage([]),
  });

  await renderScreen(ThreadScreen, {
    profile: createProfile('desk'),
    params: { guardianId: THREAD_ID },
  });

  expect(await screen.findByLabelText('Write a message')).toBeOnTheScreen();
  expect(screen.getByText('Send by')).toBeOnTheScreen();
});

it('replies on the chosen channel', async () => {
  const requests = await renderThreadScreen();

  fireEvent.press(screen.getByRole('radio', { name: 'App' }));
  fireEvent.changeText(screen.getByLabelText('Write a reply'), 'Of course.');
  await pressButton('Send');

  const request = requests.find(({ route }) => route === 'POST /messages');
  expect(request?.body).toMatchObject({
    guardianId: THREAD_ID,
    channel: 'app',
  });
});

it('warns that a guardian who has not joined cannot reply by text', async () => {
  await renderThreadScreen({
    thread: createThread({ inviteStatus: 'pending', defaultChannel: 'sms' }),
  });

  expect(screen.getByText(/Text replies won’t reach you/)).toBeOnTheScreen();
});

it('disables an unavailable channel and says why', async () => {
  await renderThreadScreen();

  expect(screen.getByRole('radio', { name: 'Text' })).toBeDisabled();
  expect(screen.getByText('Dana has texts turned off.')).toBeOnTheScreen();
});

it('warns that an app message waits for a pending invite', async () => {
  await renderThreadScreen({
    thread: createThread({ inviteStatus: 'pending', defaultChannel: 'app' }),
  });

  expect(screen.getByText(/only after accepting the invite/)).toBeOnTheScreen();
});

it('retries a failed delivery', async () => {
  const requests = await renderThreadScreen({
    message: createMessage({ channel: 'email', deliveryStatus: 'failed' }),
  });

  await pressButton('Retry');

  expect(requests.map(({ route }) => route)).toContain(
    'POST /messages/message-1/retry',
  );
});

it.each([
  [{ droppedAttachmentNames: ['form.pdf'] }, /not delivered: form\.pdf/],
  [{ isTruncated: true }, /The rest wasn’t delivered/],
])('says what an email with %j lost', async (overrides, expectedText) => {
  await renderThreadScreen({ message: createMessage(overrides) });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('disables the composer in read-only mode', async () => {
  await renderThreadScreen({
    profile: createProfile('desk', { subscriptionStatus: 'canceled' }),
  });

  expect(screen.getByLabelText('Write a reply')).toHaveProp('readOnly', true);
});
