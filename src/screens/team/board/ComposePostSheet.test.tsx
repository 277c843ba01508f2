import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import {
  createErrorResponse,
  mockApi,
  throwNetworkError,
} from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { CALLER, createTeamPost } from '../../../../test/team';
import { TeamBoardScreen } from './TeamBoardScreen';

const POST = createTeamPost(CALLER);

async function openComposer() {
  const handlePost = jest.fn().mockReturnValue(POST);
  mockApi({
    'GET /team-posts': { items: [POST], nextCursor: null },
    'POST /team-posts': handlePost,
  });
  await renderScreen(TeamBoardScreen, { profile: createProfile('tutor') });
  await pressButton('Write a post');
  return handlePost;
}

async function submitPost(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Post');
}

it('keeps the idempotency key for an edited retry', async () => {
  const handlePost = await openComposer();
  handlePost.mockImplementationOnce(throwNetworkError);
  await submitPost('Fire drill at 4');

  await submitPost('Fire drill at 5');

  const [[firstBody], [secondBody]] = handlePost.mock.calls;
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
});

it('sends a new idempotency key with the next post', async () => {
  const handlePost = await openComposer();
  await submitPost('Fire drill at 4');
  await pressButton('Write a post');

  await submitPost('Fire drill at 4');

  const [[firstBody], [secondBody]] = handlePost.mock.calls;
  expect(secondBody.idempotencyKey).not.toBe(firstBody.idempotencyKey);
});

it('keeps an edit that the server refused, and says that it was not saved', async () => {
  const handlePost = await openComposer();
  handlePost.mockReturnValue(
    createErrorResponse(409, 'idempotency_key_reused'),
  );

  await submitPost('Fire drill at 5');

  expect(screen.getByText(/weren’t saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'Fire drill at 5',
  );
});
