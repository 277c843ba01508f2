import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createErrorResponse, mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
import { MONDAY_SLOT, THURSDAY_SLOT } from '../../../../test/scheduling';
import { AddStudentScreen } from './AddStudentScreen';

const SIBLING = createStudent({
  guardians: [
    createGuardian({ inviteStatus: 'accepted' }),
    createGuardian({
      id: 'guardian-2',
      name: 'Callum McKay',
      phone: '+14155550163',
      inviteStatus: 'revoked',
    }),
  ],
});

const FULL_SLOT = { ...THURSDAY_SLOT, enrolledCount: 4, availableSeatCount: 0 };

async function renderAddStudent({
  role = 'desk',
  response = createStudent({ id: 'student-2' }),
} = {}) {
  const postStudent = jest.fn(() => response);
  mockApi({
    'GET /students': { items: [SIBLING] },
    'GET /slots': { items: [MONDAY_SLOT, FULL_SLOT] },
    'POST /students': postStudent,
  });
  await renderScreen(AddStudentScreen, {
    profile: createProfile(role),
    params: { name: 'Rory McKay' },
  });
  return postStudent;
}

async function submitWithPhone(phone: string) {
  fireEvent.changeText(screen.getByLabelText('Parent’s name'), 'Fi');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  await pressButton('Add student');
}

it('saves a new phone as E.164 without a question', async () => {
  const postStudent = await renderAddStudent();

  await submitWithPhone('415 555 0199');

  expect(postStudent.mock.lastCall[0].guardians).toEqual([
    { name: 'Fi', phone: '+14155550199', email: null, inviteLocale: 'en' },
  ]);
});

it('shows whose a known phone is before saving', async () => {
  const postStudent = await renderAddStudent();

  await submitWithPhone('415 555 0148');

  expect(screen.getByText('Fiona McKay')).toBeOnTheScreen();
  expect(screen.getByText('Parent of Isla McKay')).toBeOnTheScreen();
  expect(postStudent).not.toHaveBeenCalled();
});

it.each([
  ['Yes, link them', 1],
  ['Check the number', 0],
])('after "%s" saves %i students', async (answer, expectedRequestCount) => {
  const postStudent = await renderAddStudent();
  await submitWithPhone('415 555 0148');

  await pressButton(answer);

  expect(postStudent).toHaveBeenCalledTimes(expectedRequestCount);
});

it('gives a sibling the guardians who are not revoked', async () => {
  const postStudent = await renderAddStudent();
  await pressButton(/Has a sibling here/);
  fireEvent.press(screen.getByRole('radio', { name: /Isla McKay/ }));

  await pressButton('Add student');

  expect(postStudent.mock.lastCall[0].guardians).toEqual([
    { name: 'Fiona McKay', phone: '+14155550148' },
  ]);
});

it('refuses an incomplete phone', async () => {
  const postStudent = await renderAddStudent();

  await submitWithPhone('415 555');

  expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
  expect(postStudent).not.toHaveBeenCalled();
});

it('marks the phone that the server refused', async () => {
  const fields = { 'guardians.0.phone': 'invalid_phone' };
  await renderAddStudent({
    response: createErrorResponse(422, 'validation_failed', { fields }),
  });

  await submitWithPhone('415 555 0199');

  expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
});

it('enrolls the student in the selected slots', async () => {
  const postStudent = await renderAddStudent({ role: 'admin' });
  await pressButton(/Choose sessions/);
  fireEvent.press(await screen.findByText('Mondays'));
  await pressButton('Done');

  await submitWithPhone('415 555 0199');

  expect(postStudent.mock.lastCall[0]).toMatchObject({
    slotIds: [MONDAY_SLOT.id],
    allowOverfill: false,
  });
});

it('overfills a slot after a confirmation that names the count', async () => {
  const postStudent = await renderAddStudent({ role: 'admin' });
  await pressButton(/Choose sessions/);
  fireEvent.press(await screen.findByText('Thursdays'));
  await screen.findByText('Adding Rory makes 5 students in 4 seats.');
  await pressButton('Add anyway');
  await pressButton('Done');

  await submitWithPhone('415 555 0199');

  expect(postStudent.mock.lastCall[0]).toMatchObject({
    slotIds: [FULL_SLOT.id],
    allowOverfill: true,
  });
});

it('does not enroll the student in a removed selection', async () => {
  const postStudent = await renderAddStudent({ role: 'admin' });
  await pressButton(/Choose sessions/);
  fireEvent.press(await screen.findByText('Mondays'));
  await pressButton('Done');
  await pressButton(/^Remove Mondays/);

  await submitWithPhone('415 555 0199');

  expect(postStudent.mock.lastCall[0].slotIds).toEqual([]);
});

it('offers the desk role no slots', async () => {
  await renderAddStudent();

  expect(screen.queryByText('Choose sessions')).toBeNull();
});
