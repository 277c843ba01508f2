import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressButton } from '../../../../test/actions';
import { mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
import { PickupSafetyScreen } from './PickupSafetyScreen';

const STUDENT = createStudent({
  guardians: [createGuardian({ inviteStatus: 'accepted' })],
});

async function renderPickupSafety(profile = createProfile('admin')) {
  const putRestriction = jest.fn(() => STUDENT);
  mockApi({
    'GET /students': { items: [STUDENT] },
    'PUT /students/student-1/pickup-restriction': putRestriction,
  });
  await renderScreen(PickupSafetyScreen, {
    profile,
    params: { studentId: STUDENT.id },
  });
  return putRestriction;
}

async function saveRestriction(text: string) {
  fireEvent.press(
    await screen.findByRole('button', { name: /Pickup restriction/ }),
  );
  fireEvent.changeText(
    screen.getByPlaceholderText(/Who must not pick up/),
    text,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushAsyncWork();
}

it('offers to revoke a guardian after a restriction is saved', async () => {
  await renderPickupSafety();

  await saveRestriction('Only her father');

  expect(
    screen.getByRole('button', { name: 'Revoke Fiona McKay' }),
  ).toBeOnTheScreen();
});

it('offers no revocation after a restriction is removed', async () => {
  await renderPickupSafety();

  await saveRestriction(' ');

  expect(screen.getByText('Changes saved.')).toBeOnTheScreen();
  expect(screen.queryByText('Revoke')).not.toBeOnTheScreen();
});

it('saves a restriction in read-only mode', async () => {
  const putRestriction = await renderPickupSafety(
    createProfile('admin', { subscriptionStatus: 'canceled' }),
  );

  await saveRestriction('Only her father');

  expect(putRestriction).toHaveBeenCalledWith({
    pickupRestriction: 'Only her father',
  });
});

it('shows the desk the restriction without an edit button', async () => {
  await renderPickupSafety(createProfile('desk'));

  expect(await screen.findByText('Pickup restriction')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Pickup restriction/ }),
  ).not.toBeOnTheScreen();
});

it('sends an idempotency key with a new pickup contact', async () => {
  const postContact = jest.fn().mockReturnValue(STUDENT);
  await renderPickupSafety();
  mockApi({
    'GET /students': { items: [STUDENT] },
    'POST /students/student-1/pickup-contacts': postContact,
  });
  await pressButton('Add pickup contact');
  fireEvent.changeText(screen.getByLabelText('Name'), 'Morag McKay');

  await pressButton('Save');

  expect(postContact.mock.lastCall[0]).toHaveProperty('idempotencyKey');
});
