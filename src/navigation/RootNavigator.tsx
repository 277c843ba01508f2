import { useAppSelector } from '../redux/hooks';
import {
  selectAuthStatus,
  selectEndReason,
  selectHasBeenActive,
  selectSignInIdentifier,
} from '../redux/slices/auth-slice';
import { selectMembership } from '../redux/slices/profile-slice';
import { selectUnsentNotice } from '../redux/slices/unsent-notice-slice';
import { PinRecoveryScreen } from '../screens/auth/PinRecoveryScreen';
import { SessionEndedScreen } from '../screens/auth/SessionEndedScreen';
import { OnboardingGate } from '../screens/onboarding/OnboardingGate';
import { AuthNavigator } from './AuthNavigator';
import { MemberNavigator } from './MemberNavigator';
import { NoCenterNavigator } from './NoCenterNavigator';

export function RootNavigator() {
  const status = useAppSelector(selectAuthStatus);
  const hasBeenActive = useAppSelector(selectHasBeenActive);
  const identifier = useAppSelector(selectSignInIdentifier);
  const unsentNotice = useAppSelector(selectUnsentNotice);
  const endReason = useAppSelector(selectEndReason) ?? unsentNotice?.reason;
  const membership = useAppSelector(selectMembership);

  if (hasBeenActive) {
    return membership ? (
      <OnboardingGate>
        <MemberNavigator />
      </OnboardingGate>
    ) : (
      <NoCenterNavigator />
    );
  }
  if (endReason) {
    return <SessionEndedScreen reason={endReason} />;
  }
  if (status === 'lockedOut' && identifier) {
    return <PinRecoveryScreen cause="locked" identifier={identifier} />;
  }
  if (status === 'signedOut' || status === 'pinRequired') {
    return <AuthNavigator isPinRequired={status === 'pinRequired'} />;
  }
  return null;
}
