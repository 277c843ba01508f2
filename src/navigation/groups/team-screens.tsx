import type { Role } from '../../redux/api/generated-api';
import { AvailabilityScreen } from '../../screens/team/availability/AvailabilityScreen';
import { TeamAvailabilityScreen } from '../../screens/team/availability/TeamAvailabilityScreen';
import { TeamBoardScreen } from '../../screens/team/board/TeamBoardScreen';
import { CertificationFormScreen } from '../../screens/team/certifications/CertificationFormScreen';
import { CertificationsScreen } from '../../screens/team/certifications/CertificationsScreen';
import { OpenCoversScreen } from '../../screens/team/covers/OpenCoversScreen';
import { MyShiftsScreen } from '../../screens/team/shifts/MyShiftsScreen';
import { ShiftFormScreen } from '../../screens/team/shifts/ShiftFormScreen';
import { TeamScheduleScreen } from '../../screens/team/shifts/TeamScheduleScreen';
import { TimeOffScreen } from '../../screens/team/time-off/TimeOffScreen';
import { Stack } from '../stack';

export function renderTeamScreens(role: Role) {
  if (role === 'guardian') {
    return null;
  }
  return (
    <Stack.Group>
      <Stack.Screen name="MyShifts" component={MyShiftsScreen} />
      <Stack.Screen name="OpenCovers" component={OpenCoversScreen} />
      <Stack.Screen name="Availability" component={AvailabilityScreen} />
      <Stack.Screen name="TimeOff" component={TimeOffScreen} />
      <Stack.Screen name="Certifications" component={CertificationsScreen} />
      <Stack.Screen
        name="CertificationForm"
        component={CertificationFormScreen}
      />
      <Stack.Screen name="TeamBoard" component={TeamBoardScreen} />
      {role === 'admin' && (
        <>
          <Stack.Screen name="TeamSchedule" component={TeamScheduleScreen} />
          <Stack.Screen name="ShiftForm" component={ShiftFormScreen} />
          <Stack.Screen
            name="TeamAvailability"
            component={TeamAvailabilityScreen}
          />
        </>
      )}
    </Stack.Group>
  );
}
