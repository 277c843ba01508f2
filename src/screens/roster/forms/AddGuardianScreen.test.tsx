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

/** The first POST adds NEW_GUARDIAN, and its response is lost. */
async function submitGuardian(phone: string) {
  const student = createStudent();
  const postGuardian = jest.fn().mockReturnValue(student);
  postGuardian.mockImplementationOnce(() => {
    student.guardians.push(NEW_GUARDIAN);
    throwNetworkError();
  });
  mockApi({
    'GET /students': { items: [student] },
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

it('accepts a retry after the student was refetched with the new guardian', async () => {
  await submitGuardian('415 555 0199');
  await pressButton('Add parent');
  await pressButton('Check the number');

  await pressButton('Add parent');
  await pressButton('Yes, link them');

  expect(await screen.findByText(/Parent added/)).toBeOnTheScreen();
});
