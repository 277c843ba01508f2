import {
  useListStaffMembersQuery,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';

export function useActiveStaff(): StaffMemberSchema[] {
  const staffMembers = useListStaffMembersQuery().currentData?.items ?? [];
  return staffMembers.filter(staffMember => staffMember.active);
}
