import type { ReactNode } from 'react';
import { useBiometry } from '../../hooks/useBiometry';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  onboardingStepChanged,
  selectOnboardingStep,
} from '../../redux/slices/preferences-slice';
import { BiometricsStep } from './BiometricsStep';
import { NotificationsStep } from './NotificationsStep';

/** Shows the steps that follow a user's first PIN on this device, then children. */
export function OnboardingGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const step = useAppSelector(selectOnboardingStep);
  const biometry = useBiometry();

  if (step === 'notifications') {
    const nextStep = biometry ? 'biometrics' : 'completed';
    return (
      <NotificationsStep
        onDone={() => dispatch(onboardingStepChanged(nextStep))}
      />
    );
  }
  if (step === 'biometrics' && biometry) {
    return (
      <BiometricsStep
        biometry={biometry}
        onDone={() => dispatch(onboardingStepChanged('completed'))}
      />
    );
  }
  return children;
}
