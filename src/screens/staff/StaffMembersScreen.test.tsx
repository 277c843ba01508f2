import { fireEvent, screen } from '@testing-library/react-native';
import { flushAsyncWork, pressText } from '../../../test/actions';
import { createErrorResponse, mockApi } from '../../../test/fake-api';
import { createProfile } from '../../../test/profiles';
import { renderScreen } from '../../../test/render';
import type { StaffMemberSchema } from '../../redux/api/generated-api';
import { InviteStaffMemberScreen } from './InviteStaffMemberScreen';
import { StaffMemberScreen } from './StaffMemberScreen';
import { StaffMembersScreen } from './StaffMembersScreen';

const profile = createProfile('admin');
const ADMIN: StaffMemberSchema = {
  id: 'membership-1',
  name: 'Priya Nair',
  email: 'priya@example.com',
  role: 'admin',
  active: true,
  hasAcceptedInvite: true,
  latestInvite: null,
};
const TUTOR: StaffMemberSchema = {
  ...ADMIN,
  id: 'tutor-1',
  name: 'Marcus Bell',
  role: 'tutor',
};
const LIST_ROUTE = { 'GET /staff-members': { items: [TUTOR, ADMIN] } };

describe('StaffMembersScreen', () => {
  it.each([
    ['sent', 'Pending'],
    ['failed', 'Not sent'],
  ])(
    'marks an invite whose email is %s as "%s"',
    async (deliveryStatus, expectedLabel) => {
      const latestInvite = { sentAt: '2027-01-13T20:00:00Z', deliveryStatus };
      mockApi({
        'GET /staff-members': {
          items: [ADMIN, { ...TUTOR, hasAcceptedInvite: false, latestInvite }],
        },
      });

      await renderScreen(StaffMembersScreen, { profile });

      expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
    },
  );
});

describe('StaffMemberScreen', () => {
  const params = { staffMemberId: TUTOR.id };

  it('changes the role after a confirmation', async () => {
    const updateStaffMember = jest.fn(() => TUTOR);
    mockApi({
      ...LIST_ROUTE,
      'PATCH /staff-members/tutor-1': updateStaffMember,
    });
    await renderScreen(StaffMemberScreen, { profile, params });

    fireEvent.press(await screen.findByRole('radio', { name: /Front desk/ }));
    await flushAsyncWork();
    await pressText('Change role');

    expect(updateStaffMember).toHaveBeenCalledWith({ role: 'desk' });
  });

  it('tells the only admin why they cannot leave', async () => {
    mockApi(LIST_ROUTE);

    await renderScreen(StaffMemberScreen, {
      profile,
      params: { staffMemberId: ADMIN.id },
    });

    expect(await screen.findByText(/You’re the only admin/)).toBeOnTheScreen();
    expect(screen.queryByText('Leave this center')).not.toBeOnTheScreen();
  });

  it('allows deactivation but no role change in read-only mode', async () => {
    mockApi(LIST_ROUTE);

    await renderScreen(StaffMemberScreen, {
      profile: createProfile('admin', { subscriptionStatus: 'canceled' }),
      params,
    });

    expect(
      await screen.findByRole('button', { name: 'Deactivate' }),
    ).toBeEnabled();
    expect(screen.getByRole('radio', { name: /Front desk/ })).toBeDisabled();
  });
});

describe('InviteStaffMemberScreen', () => {
  async function submitInvite(email: string) {
    await renderScreen(InviteStaffMemberScreen, { profile });
    fireEvent.changeText(screen.getByLabelText('Full name'), 'Lena Ortiz');
    fireEvent.changeText(screen.getByLabelText('Work email'), email);
    await pressText('Send invite');
  }

  it('invites as a tutor unless another role is chosen', async () => {
    const createStaffMember = jest.fn(() => TUTOR);
    mockApi({ 'POST /staff-members': createStaffMember });

    await submitInvite('lena@example.com');

    expect(createStaffMember).toHaveBeenCalledWith({
      idempotencyKey: expect.any(String),
      name: 'Lena Ortiz',
      email: 'lena@example.com',
      role: 'tutor',
    });
  });

  it('shows an error for an invalid address', async () => {
    mockApi({});

    await submitInvite('lena@');

    expect(await screen.findByText(/Enter an address like/)).toBeOnTheScreen();
  });

  it('names who already has the address', async () => {
    mockApi({
      'POST /staff-members': createErrorResponse(409, 'staff_email_taken', {
        name: TUTOR.name,
      }),
    });

    await submitInvite('marcus@example.com');

    expect(
      await screen.findByText(/Marcus Bell already uses/),
    ).toBeOnTheScreen();
  });
});
