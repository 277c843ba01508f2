import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { mockApi, throwNetworkError } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
import { AddGuardianScreen } from './AddGuardianScreen';

const NEW_GUARDIAN = createGuardian({
  id: 'guardian-2',
  phone: '+14155550199',
});

const OTHER_STUDENT = createStudent({
  id: 'student-2',
  guardians: [createGuardian({ id: 'guardian-3', phone: '+14155550177' })],
});

/** The first POST adds NEW_GUARDIAN, and its response is lost. */
async function submitGuardian(phone: string) {
  const student = createStudent();
  const postGuardian = jest.fn().mockReturnValue(student);
  postGuardian.mockImplementationOnce(() => {
    student.guardians.push(NEW_GUARDIAN);
    throwNetworkError();
  });
  mockApi({
    'GET /students': { items: [student, OTHER_STUDENT] },
    'POST /students/student-1/guardians': postGuardian,
  });
  await renderScreen(AddGuardianScreen, {
    profile: createProfile('admin'),
    params: { studentId: student.id },
  });
  fireEvent.changeText(await screen.findByLabelText('Parent’s name'), 'Callum');
  fireEvent.changeText(screen.getByLabelText('Mobile number'), phone);
  await pressButton('Add parent');
  return postGuardian;
}

it('sends an idempotency key', async () => {
  const postGuardian = await submitGuardian('415 555 0199');

  expect(postGuardian.mock.lastCall[0]).toHaveProperty('idempotencyKey');
});

it('refuses the phone of a guardian that the student already had', async () => {
  await submitGuardian('415 555 0148');

  expect(screen.getByText(/needs their own number/)).toBeOnTheScreen();
});

it('asks before it links the guardian of another student', async () => {
  await submitGuardian('415 555 0177');

  expect(screen.getByText('This number is already here')).toBeOnTheScreen();
});

it('retries a lost response with the same idempotency key', async () => {
  const postGuardian = await submitGuardian('415 555 0199');

  await pressButton('Add parent');

  const [[firstBody], [secondBody]] = postGuardian.mock.calls;
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
});
