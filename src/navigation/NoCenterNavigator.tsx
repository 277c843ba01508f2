import { CreateCenterScreen } from '../screens/auth/CreateCenterScreen';
import { NoCenterScreen } from '../screens/auth/NoCenterScreen';
import { Stack } from './stack';

/** The screens of a staff user who is signed in but belongs to no center. */
export function NoCenterNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="NoCenter" component={NoCenterScreen} />
      <Stack.Screen name="CreateCenter" component={CreateCenterScreen} />
    </Stack.Navigator>
  );
}
