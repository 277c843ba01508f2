import type { StaffMemberSchema } from '../../redux/api/generated-api';

export const STAFF_STATUSES = ['active', 'invited', 'deactivated'] as const;

type StaffStatus = (typeof STAFF_STATUSES)[number];

export function getStaffStatus(staffMember: StaffMemberSchema): StaffStatus {
  if (!staffMember.active) {
    return 'deactivated';
  }
  return staffMember.hasAcceptedInvite ? 'active' : 'invited';
}

/** Whether staffMember is the only admin in staffMembers who can sign in. */
export function isOnlyAdmin(
  staffMember: StaffMemberSchema,
  staffMembers: StaffMemberSchema[],
): boolean {
  const admins = staffMembers.filter(
    member => member.role === 'admin' && getStaffStatus(member) === 'active',
  );
  return admins.length === 1 && admins.includes(staffMember);
}
