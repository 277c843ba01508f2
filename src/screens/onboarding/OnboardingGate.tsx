import type { ReactNode } from 'react';
import { useBiometry } from '../../hooks/useBiometry';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  onboardingStepChanged,
  selectOnboardingStep,
} from '../../redux/slices/preferences-slice';
import { BiometricsStep } from './BiometricsStep';
import { NotificationsStep } from './NotificationsStep';
import { SmsOptInStep } from './SmsOptInStep';

/** Shows the steps that follow a user's first PIN on this device or a further invite, then children. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectOnboardingStep);
  const biometry = useBiometry();
  const completeOnboarding = () => dispatch(onboardingStepChanged('completed'));

  if (step === 'notifications') {
    const nextStep = biometry ? 'biometrics' : 'completed';
    return (
      <NotificationsStep
        onDone={() => dispatch(onboardingStepChanged(nextStep))}
      />
    );
  }
  if (step === 'biometrics' && biometry) {
    return <BiometricsStep biometry={biometry} onDone={completeOnboarding} />;
  }
  if (step === 'smsOptIn') {
    return <SmsOptInStep onDone={completeOnboarding} />;
  }
  return children;
}
