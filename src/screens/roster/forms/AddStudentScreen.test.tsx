import { act, fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse, mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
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

async function renderAddStudent(
  response: unknown = createStudent({ id: 'student-2' }),
) {
  const postStudent = jest.fn(() => response);
  mockApi({
    'GET /students': { items: [SIBLING] },
    'POST /students': postStudent,
  });
  await renderScreen(AddStudentScreen, {
    profile: createProfile('desk'),
    params: { name: 'Rory McKay' },
  });
  return postStudent;
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(100));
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
  await renderAddStudent(
    createErrorResponse(422, 'validation_failed', { fields }),
  );

  await submitWithPhone('415 555 0199');

  expect(screen.getByText('Enter a valid phone number.')).toBeOnTheScreen();
});
