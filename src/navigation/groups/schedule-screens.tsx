import type { Role } from '../../redux/api/generated-api';
import { hasDeskAccess } from '../../redux/roles';
import { ClosuresScreen } from '../../screens/closures/ClosuresScreen';
import { ScheduleRequestsScreen } from '../../screens/requests/ScheduleRequestsScreen';
import { ReportAbsenceScreen } from '../../screens/schedule/ReportAbsenceScreen';
import { RequestSwitchScreen } from '../../screens/schedule/RequestSwitchScreen';
import { AddSlotScreen } from '../../screens/slots/AddSlotScreen';
import { EditSlotScreen } from '../../screens/slots/EditSlotScreen';
import { SlotDetailScreen } from '../../screens/slots/SlotDetailScreen';
import { SlotsScreen } from '../../screens/slots/SlotsScreen';
import { Stack } from '../stack';

export function renderScheduleScreens(role: Role) {
  return (
    <Stack.Group>
      {role === 'guardian' && (
        <>
          <Stack.Screen name="RequestSwitch" component={RequestSwitchScreen} />
          <Stack.Screen name="ReportAbsence" component={ReportAbsenceScreen} />
        </>
      )}
      {hasDeskAccess(role) && (
        <>
          <Stack.Screen name="Slots" component={SlotsScreen} />
          <Stack.Screen name="SlotDetail" component={SlotDetailScreen} />
          <Stack.Screen
            name="ScheduleRequests"
            component={ScheduleRequestsScreen}
          />
        </>
      )}
      {role === 'admin' && (
        <>
          <Stack.Screen name="AddSlot" component={AddSlotScreen} />
          <Stack.Screen name="EditSlot" component={EditSlotScreen} />
          <Stack.Screen name="Closures" component={ClosuresScreen} />
        </>
      )}
    </Stack.Group>
  );
}
