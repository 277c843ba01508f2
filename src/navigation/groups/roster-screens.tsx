import type { Role } from '../../redux/api/generated-api';
import { hasDeskAccess } from '../../redux/roles';
import { StudentDetailScreen } from '../../screens/roster/detail/StudentDetailScreen';
import { AddGuardianScreen } from '../../screens/roster/forms/AddGuardianScreen';
import { AddStudentScreen } from '../../screens/roster/forms/AddStudentScreen';
import { EditGuardianScreen } from '../../screens/roster/forms/EditGuardianScreen';
import { EditStudentScreen } from '../../screens/roster/forms/EditStudentScreen';
import { StudentsScreen } from '../../screens/roster/list/StudentsScreen';
import { PickupSafetyScreen } from '../../screens/roster/safety/PickupSafetyScreen';
import { Stack } from '../stack';

export function renderRosterScreens(role: Role) {
  if (!hasDeskAccess(role)) {
    return null;
  }
  return (
    <Stack.Group>
      <Stack.Screen name="Students" component={StudentsScreen} />
      <Stack.Screen name="StudentDetail" component={StudentDetailScreen} />
      <Stack.Screen name="AddStudent" component={AddStudentScreen} />
      <Stack.Screen name="PickupSafety" component={PickupSafetyScreen} />
      {role === 'admin' && (
        <>
          <Stack.Screen name="EditStudent" component={EditStudentScreen} />
          <Stack.Screen name="AddGuardian" component={AddGuardianScreen} />
          <Stack.Screen name="EditGuardian" component={EditGuardianScreen} />
        </>
      )}
    </Stack.Group>
  );
}
