import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IllustratedHeading } from '../../components/headers/IllustratedHeading';
import type { Biometry } from '../../hooks/useBiometry';
import { getErrorCode } from '../../utils/api-errors';
import { CurrentPinSheet } from '../settings/CurrentPinSheet';
import { useBiometricsSetup } from '../settings/useBiometricsSetup';
import { OnboardingScreen } from './OnboardingScreen';

interface BiometricsStepProps {
  biometry: Biometry;
  onDone: () => void;
}

export function BiometricsStep({ biometry, onDone }: BiometricsStepProps) {
  const { t } = useTranslation();
  const setUpBiometrics = useBiometricsSetup(biometry);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const { name, icon } = biometry;

  async function completeSetup(pin?: string) {
    const isEnabled = await setUpBiometrics(pin);
    setIsPinSheetOpen(false);
    if (isEnabled) {
      onDone();
    }
  }

  async function handleAccept() {
    try {
      await completeSetup();
    } catch (error) {
      // The PIN of the sign-in counts for 10 minutes.
      if (getErrorCode(error) !== 'current_pin_required') {
        throw error;
      }
      setIsPinSheetOpen(true);
    }
  }

  return (
    <OnboardingScreen
      acceptLabel={t('settings.onboarding.enableBiometrics', { name })}
      onAccept={handleAccept}
      onSkip={onDone}
    >
      <IllustratedHeading
        icon={icon}
        title={t('settings.biometrics.unlockWith', { name })}
        description={t('settings.onboarding.biometricsDescription')}
      />
      {isPinSheetOpen && (
        <CurrentPinSheet
          description={t('settings.biometrics.sharedDeviceWarning')}
          onSubmit={completeSetup}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </OnboardingScreen>
  );
}
