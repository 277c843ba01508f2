import { act, screen } from '@testing-library/react-native';
import { mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import { networkChanged } from '../../redux/slices/connection-slice';
import { TabScreen } from './TabScreen';

const ENDED_TRIAL = { trialEndsAt: '2027-01-01T05:00:00Z' };

function EmptyTabScreen() {
  return <TabScreen title="Team">{null}</TabScreen>;
}

beforeEach(() => {
  mockApi({});
});

it('says that the content may be out of date while offline', async () => {
  const { store } = await renderScreen(EmptyTabScreen, {
    profile: createProfile('desk'),
  });

  await act(async () => store.dispatch(networkChanged(false)));

  expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
});

it('offers an admin to subscribe after the trial', async () => {
  await renderScreen(EmptyTabScreen, {
    profile: createProfile('admin', ENDED_TRIAL),
  });

  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

it('tells other staff to ask their admin after the trial', async () => {
  await renderScreen(EmptyTabScreen, {
    profile: createProfile('desk', ENDED_TRIAL),
  });

  expect(screen.getByText(/Ask your admin to subscribe/)).toBeOnTheScreen();
});

it('shows a guardian nothing about an ended trial', async () => {
  await renderScreen(EmptyTabScreen, {
    profile: createProfile('guardian', ENDED_TRIAL),
  });

  expect(screen.queryByText(/trial/)).not.toBeOnTheScreen();
});
