export type StaffParams = {
  StaffMembers: undefined;
  StaffMember: { staffMemberId: string };
  InviteStaffMember: undefined;
};
