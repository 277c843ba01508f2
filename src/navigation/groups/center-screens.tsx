import type { Role } from '../../redux/api/generated-api';
import { CenterSettingsScreen } from '../../screens/center/CenterSettingsScreen';
import { AttendanceReportScreen } from '../../screens/reports/AttendanceReportScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { Stack } from '../stack';

export function renderCenterScreens(role: Role) {
  return (
    role === 'admin' && (
      <>
        <Stack.Screen name="CenterSettings" component={CenterSettingsScreen} />
        <Stack.Screen name="Subscription" component={SubscriptionScreen} />
        <Stack.Screen
          name="AttendanceReport"
          component={AttendanceReportScreen}
        />
      </>
    )
  );
}
