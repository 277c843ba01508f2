import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressButton } from '../../../test/actions';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../test/fake-api';
import {
  createMessage,
  createThread,
  THREAD_ID,
} from '../../../test/messaging';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';
import { submitMessage } from '../../redux/thunks/message-thunks';
import { ThreadScreen } from './ThreadScreen';

const createNotFoundResponse = () => createErrorResponse(404, 'not_found');

function mockDeletionAfterFirstLoad() {
  return jest
    .fn(createNotFoundResponse)
    .mockReturnValueOnce(Response.json(createThread()));
}

async function renderWithUnsentMessage({
  message = createMessage(),
  getThread = createNotFoundResponse,
  draft = '',
} = {}) {
  mockApi({
    [`GET /threads/${THREAD_ID}`]: getThread,
    'POST /messages': createNotFoundResponse,
  });
  const view = await renderScreen(ThreadScreen, {
    profile: createProfile('desk'),
    params: { guardianId: THREAD_ID },
  });
  if (draft) {
    fireEvent.changeText(await screen.findByLabelText('Write a reply'), draft);
  }
  act(() => view.store.dispatch(submitMessage(message)));
  await flushAsyncWork();
  return view;
}

it('shows the unsent text with an explanation', async () => {
  await renderWithUnsentMessage();

  expect(await screen.findByText('See you at five.')).toBeOnTheScreen();
  expect(screen.getByText(/Your message can’t be sent/)).toBeOnTheScreen();
});

it('offers no retry', async () => {
  await renderWithUnsentMessage();
  await screen.findByText('Not sent');

  expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
});

it('deletes the unsent message after a confirmation', async () => {
  const { store } = await renderWithUnsentMessage();

  await pressButton('Delete');
  await pressButton('Delete message');

  expect(selectPendingMessages(store.getState())).toEqual([]);
});

it('omits the unsent messages of other threads', async () => {
  await renderWithUnsentMessage({
    message: createMessage({ threadId: 'guardian-2' }),
  });
  await screen.findByText('This conversation was deleted');

  expect(screen.queryByText('See you at five.')).not.toBeOnTheScreen();
});

it('disables the composer when a cached thread returns 404', async () => {
  await renderWithUnsentMessage({ getThread: mockDeletionAfterFirstLoad() });
  await screen.findByText(/Your message can’t be sent/);

  expect(screen.getByLabelText('Write a reply')).toHaveProp('readOnly', true);
});

it('keeps a draft selectable when a cached thread returns 404', async () => {
  await renderWithUnsentMessage({
    getThread: mockDeletionAfterFirstLoad(),
    draft: 'Her workbook is here',
  });
  await screen.findByText(/Your message can’t be sent/);

  expect(screen.getByDisplayValue('Her workbook is here')).toHaveProp(
    'readOnly',
    false,
  );
});

it('keeps the explanation when a later refetch fails', async () => {
  const getThread = mockDeletionAfterFirstLoad();
  const { store } = await renderWithUnsentMessage({ getThread });
  await screen.findByText(/Your message can’t be sent/);
  getThread.mockImplementation(throwNetworkError);

  act(() => store.dispatch(submitMessage(createMessage())));
  await flushAsyncWork();

  expect(screen.getByText(/Your message can’t be sent/)).toBeOnTheScreen();
});

it('shows the load error after a 500 response', async () => {
  await renderWithUnsentMessage({
    getThread: () => createErrorResponse(500, 'internal_error'),
  });

  expect(await screen.findByText('We couldn’t load this')).toBeOnTheScreen();
});
