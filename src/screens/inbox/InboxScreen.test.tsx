import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, flushAsyncWork } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import {
  createPage,
  createThreadSummary,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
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
