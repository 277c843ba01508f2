import { CodeUndeliverableScreen } from '../screens/auth/CodeUndeliverableScreen';
import { NoInviteScreen } from '../screens/auth/NoInviteScreen';
import { PhoneSignInScreen } from '../screens/auth/PhoneSignInScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInPinScreen } from '../screens/auth/SignInPinScreen';
import { StaffSignInScreen } from '../screens/auth/StaffSignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { Stack } from './stack';

export function AuthNavigator({ isPinRequired }: { isPinRequired: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isPinRequired ? (
        <Stack.Screen name="SignInPin" component={SignInPinScreen} />
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="PhoneSignIn" component={PhoneSignInScreen} />
          <Stack.Screen name="StaffSignIn" component={StaffSignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="NoInvite" component={NoInviteScreen} />
          <Stack.Screen
            name="CodeUndeliverable"
            component={CodeUndeliverableScreen}
          />
        </>
      )}
    </Stack.Navigator>
  );
}
