import { screen } from '@testing-library/react-native';
import { createTestStore, renderScreen } from '../../../test/render';
import { unsentNoticeCreated } from '../../redux/slices/unsent-notice-slice';
import { UnsentMessageBanners } from './UnsentMessageBanners';

it.each([
  ['pin_changed', '1 message wasn’t sent.'],
  ['invite_revoked', '1 message at your other center wasn’t sent.'],
])('titles a kept message after %s as "%s"', async (reason, expectedTitle) => {
  const store = createTestStore();
  store.dispatch(
    unsentNoticeCreated({ reason, keptCount: 1, deletedCount: 0 }),
  );

  await renderScreen(UnsentMessageBanners, { store });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});
