import type { Role } from '../../redux/api/generated-api';
import { InviteStaffMemberScreen } from '../../screens/staff/InviteStaffMemberScreen';
import { StaffMemberScreen } from '../../screens/staff/StaffMemberScreen';
import { StaffMembersScreen } from '../../screens/staff/StaffMembersScreen';
import { Stack } from '../stack';

export function renderStaffScreens(role: Role) {
  if (role !== 'admin') {
    return null;
  }
  return (
    <Stack.Group>
      <Stack.Screen name="StaffMembers" component={StaffMembersScreen} />
      <Stack.Screen name="StaffMember" component={StaffMemberScreen} />
      <Stack.Screen
        name="InviteStaffMember"
        component={InviteStaffMemberScreen}
      />
    </Stack.Group>
  );
}
