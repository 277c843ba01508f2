import { mockApi } from '../../test/fake-api';
import { createProfile } from '../../test/profiles';
import { renderScreen } from '../../test/render';
import { useUnreadAnnouncementCount } from './useUnreadAnnouncementCount';
import { useUnreadMessageCount } from './useUnreadMessageCount';

function CountSubscriber() {
  useUnreadMessageCount();
  useUnreadAnnouncementCount();
  return null;
}

it.each([
  ['guardian', ['GET /unread-message-count', 'GET /unread-announcement-count']],
  ['desk', ['GET /unread-message-count']],
  ['tutor', []],
] as const)(
  'requests only the counts of a %s’s tabs',
  async (role, expectedRoutes) => {
    const requests = mockApi({});

    await renderScreen(CountSubscriber, { profile: createProfile(role) });

    const routes = requests.map(({ route }) => route);
    expect(routes.filter(route => route.includes('unread'))).toEqual(
      expectedRoutes,
    );
  },
);
