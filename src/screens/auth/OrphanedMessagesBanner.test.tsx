import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../test/actions';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { createTestStore, renderScreen } from '../../../test/render';
import { orphanedNoticeCreated } from '../../redux/slices/unsent-notice-slice';
import { OrphanedMessagesBanner } from './OrphanedMessagesBanner';

const PROFILE = createProfile('guardian');
const TITLE = '2 messages at your former center weren’t sent.';

function renderBanner(userId: string) {
  mockApi({});
  const store = createTestStore({ profile: PROFILE });
  store.dispatch(orphanedNoticeCreated({ userId, count: 2 }));
  return renderScreen(OrphanedMessagesBanner, { store });
}

it('says how many messages were not sent', async () => {
  await renderBanner(PROFILE.user.id);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

it('is hidden from another user', async () => {
  await renderBanner('user-2');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

it('can be dismissed', async () => {
  await renderBanner(PROFILE.user.id);

  await pressButton('Close');

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
