import { screen, waitFor } from '@testing-library/react-native';
import { pressButton } from '../../../../test/actions';
import { createErrorResponse, mockApi } from '../../../../test/fake-api';
import { createProfile } from '../../../../test/profiles';
import { renderScreen } from '../../../../test/render';
import { createGuardian, createStudent } from '../../../../test/roster';
import { StudentDetailScreen } from './StudentDetailScreen';

const PENDING_GUARDIAN = createGuardian({
  inviteStatus: 'pending',
  invitedAt: '2027-01-13T02:00:00Z',
  inviteDeliveries: [{ channel: 'email', status: 'sent' }],
});

function renderStudentDetail({
  guardian = PENDING_GUARDIAN,
  profile = createProfile('admin'),
  routes = {},
} = {}) {
  mockApi({
    'GET /students': { items: [createStudent({ guardians: [guardian] })] },
    ...routes,
  });
  return renderScreen(StudentDetailScreen, {
    profile,
    params: { studentId: 'student-1' },
  });
}

it('dates the invite in the center’s time zone', async () => {
  await renderStudentDetail();

  expect(
    await screen.findByText(/Invited yesterday by email/),
  ).toBeOnTheScreen();
});

it('shares the invite text from the server', async () => {
  const { services } = await renderStudentDetail({
    routes: {
      'GET /guardians/guardian-1/invite-text': { text: 'Invite text' },
    },
  });

  await pressButton('Share');

  await waitFor(() =>
    expect(services.share.shareText).toHaveBeenCalledWith('Invite text'),
  );
});

it('does not let the desk invite a revoked guardian again', async () => {
  await renderStudentDetail({
    guardian: createGuardian({ inviteStatus: 'revoked' }),
    profile: createProfile('desk'),
  });

  expect(await screen.findByText(/Only an admin/)).toBeOnTheScreen();
  expect(screen.queryByText('Invite again')).not.toBeOnTheScreen();
});

it('disables Resend but not Revoke in read-only mode', async () => {
  await renderStudentDetail({
    profile: createProfile('admin', { subscriptionStatus: 'canceled' }),
  });

  expect(await screen.findByRole('button', { name: 'Resend' })).toBeDisabled();
  expect(
    screen.getByRole('button', { name: 'Revoke Fiona McKay' }),
  ).toBeEnabled();
});

it('offers to mark the student inactive before deleting', async () => {
  await renderStudentDetail();

  await pressButton('Delete student');

  expect(
    screen.getByRole('button', { name: 'Mark inactive instead' }),
  ).toBeOnTheScreen();
});

it('says why a student with an open visit cannot be deleted', async () => {
  await renderStudentDetail({
    routes: {
      'DELETE /students/student-1': createErrorResponse(
        409,
        'student_has_open_visit',
      ),
    },
  });
  await pressButton('Delete student');

  await pressButton('Delete student');

  expect(
    await screen.findByText(/Confirm their pickup first/),
  ).toBeOnTheScreen();
});

it('says that a deleted student is gone', async () => {
  await renderStudentDetail({ routes: { 'GET /students': { items: [] } } });

  expect(
    await screen.findByText('This student isn’t here anymore'),
  ).toBeOnTheScreen();
});
