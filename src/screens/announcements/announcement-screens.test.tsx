import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressButton } from '../../../test/actions';
import { mockApi, throwNetworkError } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import type { AnnouncementSchema, Role } from '../../redux/api/generated-api';
import { AnnouncementComposerScreen } from './AnnouncementComposerScreen';
import { AnnouncementDetailScreen } from './AnnouncementDetailScreen';
import { AnnouncementsScreen } from './AnnouncementsScreen';

const TEXT = { title: 'Closed Monday', body: 'See you on Tuesday.' };
const ANNOUNCEMENT: AnnouncementSchema = {
  ...TEXT,
  id: '1',
  authorName: 'Priya Nair',
  createdAt: '2027-01-13T14:00:00Z',
  editedAt: null,
  isUnread: true,
  readership: null,
};
const PAGE = {
  items: [
    ANNOUNCEMENT,
    { ...ANNOUNCEMENT, id: '2', title: 'Side door', isUnread: false },
  ],
  nextCursor: null,
};

describe('AnnouncementsScreen', () => {
  it('puts a dot on unread announcements only', async () => {
    mockApi({ 'GET /announcements': PAGE });

    await renderScreen(AnnouncementsScreen, {
      profile: createProfile('guardian'),
    });

    expect(screen.getAllByLabelText('Unread')).toHaveLength(1);
  });
});

describe('AnnouncementDetailScreen', () => {
  async function renderDetail(role: Role) {
    await renderScreen(AnnouncementDetailScreen, {
      profile: createProfile(role),
      params: { announcementId: '1' },
    });
    await flushAsyncWork();
  }

  it('marks an unread announcement as read', async () => {
    const handleRead = jest.fn(() => ({}));
    mockApi({
      'GET /announcements/1': ANNOUNCEMENT,
      'PUT /announcements/1/read': handleRead,
    });

    await renderDetail('guardian');

    expect(handleRead).toHaveBeenCalledTimes(1);
  });

  it('shows the list’s copy when the server is unreachable', async () => {
    mockApi({
      'GET /announcements': PAGE,
      'GET /announcements/1': throwNetworkError,
    });

    await renderDetail('guardian');

    expect(screen.getByText(TEXT.body)).toBeOnTheScreen();
  });

  it('deletes only after a confirmation', async () => {
    const handleDelete = jest.fn(() => ({}));
    mockApi({
      'GET /announcements/1': { ...ANNOUNCEMENT, isUnread: false },
      'DELETE /announcements/1': handleDelete,
    });
    await renderDetail('admin');

    await pressButton('Delete');
    expect(handleDelete).not.toHaveBeenCalled();
    await pressButton('Delete announcement');

    expect(handleDelete).toHaveBeenCalledTimes(1);
  });
});

describe('AnnouncementComposerScreen', () => {
  function renderComposer(params?: object) {
    return renderScreen(AnnouncementComposerScreen, {
      profile: createProfile('admin'),
      params,
    });
  }

  it('asks for a missing title', async () => {
    mockApi({});
    await renderComposer({ body: TEXT.body });

    await pressButton('Post to all families');

    expect(screen.getByText('Give it a title.')).toBeOnTheScreen();
  });

  it('counts the characters of both fields', async () => {
    mockApi({});

    await renderComposer(TEXT);

    expect(screen.getByText('13 / 80')).toBeOnTheScreen();
    expect(screen.getByText('19 / 2,000')).toBeOnTheScreen();
  });

  it('keeps the text when posting fails', async () => {
    mockApi({ 'POST /announcements': throwNetworkError });
    await renderComposer({ title: TEXT.title });
    fireEvent.changeText(screen.getByLabelText('Message'), TEXT.body);

    await pressButton('Post to all families');

    expect(screen.getByText(/can’t reach Deskbell/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(TEXT.body);
  });

  it('retries a post with the same clientAnnouncementId', async () => {
    const handlePost = jest.fn(throwNetworkError);
    mockApi({ 'POST /announcements': handlePost });
    await renderComposer(TEXT);
    await pressButton('Post to all families');

    await pressButton('Post to all families');

    const [[firstBody], [secondBody]] = handlePost.mock.calls;
    expect(firstBody).toHaveProperty('clientAnnouncementId');
    expect(secondBody).toEqual(firstBody);
  });

  it('saves an edit to the existing announcement', async () => {
    const handleUpdate = jest.fn(() => ANNOUNCEMENT);
    mockApi({
      'GET /announcements/1': ANNOUNCEMENT,
      'PUT /announcements/1': handleUpdate,
    });
    await renderComposer({ announcementId: '1' });

    fireEvent.changeText(screen.getByLabelText('Title'), 'Snow day');
    await pressButton('Save changes');

    expect(handleUpdate).toHaveBeenCalledWith({ ...TEXT, title: 'Snow day' });
  });
});
