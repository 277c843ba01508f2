export type StaffParams = {
  StaffMembers: undefined;
};
