import { fireEvent, screen } from '@testing-library/react-native';
import { mockApi, throwNetworkError } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { createTestStore, renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
import { rosterReceived } from '../../../redux/slices/desk-cache-slice';
import { StudentsScreen } from './StudentsScreen';

it('lists only the students of the chosen invite status', async () => {
  const maya = createStudent({
    id: 'student-2',
    name: 'Maya Okafor',
    guardians: [createGuardian({ id: 'guardian-2', inviteStatus: 'accepted' })],
  });
  mockApi({ 'GET /students': { items: [createStudent(), maya] } });
  await renderScreen(StudentsScreen, { profile: createProfile('desk') });

  fireEvent.press(await screen.findByRole('radio', { name: 'Accepted 1' }));

  expect(await screen.findByText('Maya Okafor')).toBeOnTheScreen();
  expect(screen.queryByText('Isla McKay')).not.toBeOnTheScreen();
});

it('counts a failed email after inviting all', async () => {
  let guardian = createGuardian();
  mockApi({
    'GET /students': () => ({
      items: [createStudent({ guardians: [guardian] })],
    }),
    'GET /bulk-invite': {
      guardianCount: 1,
      unreachableCount: 0,
      restrictedCount: 0,
    },
    'POST /bulk-invite': () => {
      guardian = createGuardian({
        inviteStatus: 'pending',
        inviteDeliveries: [{ channel: 'email', status: 'failed' }],
      });
      return { guardianIds: [guardian.id] };
    },
  });
  await renderScreen(StudentsScreen, { profile: createProfile('desk') });

  fireEvent.press(await screen.findByRole('button', { name: 'Invite all' }));
  fireEvent.press(
    await screen.findByRole('button', { name: 'Invite 1 parent' }),
  );

  expect(await screen.findByText('Email didn’t go through')).toBeOnTheScreen();
});

it('lists the stored roster when the server is unreachable', async () => {
  mockApi({ 'GET /students': throwNetworkError });
  const store = createTestStore({ profile: createProfile('desk') });
  store.dispatch(rosterReceived([createStudent()]));

  await renderScreen(StudentsScreen, { store });

  expect(await screen.findByText('Isla McKay')).toBeOnTheScreen();
});
