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
  createThreadSummary,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { profileReceived } from '../../redux/slices/profile-slice';
import { submitMessage } from '../../redux/thunks/message-thunks';
import { InboxScreen } from './InboxScreen';

function renderInboxScreen(thread = createThreadSummary()) {
  mockApi({ 'GET /threads': createPage([thread]) });
  return renderScreen(InboxScreen, { profile: createProfile('desk') });
}

function getLastRequestUrl() {
  return jest.mocked(fetch).mock.lastCall[0].url;
}

it('opens a thread from its row', async () => {
  const { onNavigate } = await renderInboxScreen();

  fireEvent.press(screen.getByText('Dana Okafor'));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Thread',
    params: { guardianId: THREAD_ID },
  });
});

it('flags a thread whose last message failed', async () => {
  await renderInboxScreen(
    createThreadSummary({ channel: 'sms', deliveryStatus: 'failed' }),
  );

  expect(screen.getByText('Text didn’t send')).toBeOnTheScreen();
});

it.each([
  ['Unread', '/threads?isUnreadOnly=true'],
  ['Text', '/threads?channel=sms'],
])('filters by %s on the server', async (name, expectedPath) => {
  await renderInboxScreen();

  fireEvent.press(screen.getByRole('radio', { name }));
  await flushAsyncWork();

  expect(getLastRequestUrl()).toContain(expectedPath);
});

it('searches on the server once typing pauses', async () => {
  await renderInboxScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Search' }));

  fireEvent.changeText(screen.getByLabelText(/^Search names/), ' maya ');
  await advanceTime(500);
  await screen.findByText('Dana Okafor');

  expect(getLastRequestUrl()).toMatch(/\/threads\?search=maya$/);
});

describe('a first message', () => {
  const profile = createProfile('desk');

  async function submitFirstMessage(handleSend) {
    mockApi({ 'GET /threads': createPage([]), 'POST /messages': handleSend });
    const view = await renderScreen(InboxScreen, { profile });
    act(() =>
      view.store.dispatch(
        submitMessage(createMessage({ threadId: 'guardian-2' })),
      ),
    );
    await flushAsyncWork();
    return view;
  }

  it('opens from a banner after it fails', async () => {
    const { onNavigate } = await submitFirstMessage(throwNetworkError);

    await pressButton('Open');

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'Thread',
      params: { guardianId: 'guardian-2' },
    });
  });

  it('has no banner while it is in flight', async () => {
    await submitFirstMessage(() => new Promise(() => {}));

    expect(screen.queryByText(/wasn’t sent/)).not.toBeOnTheScreen();
  });

  it('has no banner at another center', async () => {
    const { store } = await submitFirstMessage(throwNetworkError);
    const membership = { ...profile.membership, id: 'membership-2' };

    await act(async () =>
      store.dispatch(profileReceived({ ...profile, membership })),
    );
    await flushAsyncWork();

    expect(screen.queryByText(/wasn’t sent/)).not.toBeOnTheScreen();
  });
});
