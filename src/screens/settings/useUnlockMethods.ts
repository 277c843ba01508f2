import type { LucideIcon } from 'lucide-react-native';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useBiometry } from '../../hooks/useBiometry';
import { useServices } from '../../hooks/useServices';
import { getErrorMessage } from '../../i18n/error-messages';
import {
  useGetUnlockMethodsQuery,
  type ProfileSchema,
} from '../../redux/api/generated-api';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectIsNetworkConnected } from '../../redux/slices/connection-slice';
import { unlockWithBiometrics } from '../../redux/thunks/biometric-thunks';
import { unlockWithPasskey } from '../../redux/thunks/passkey-thunks';

export interface UnlockHandlers {
  onUnlocked: (profile: ProfileSchema) => void;
  onError: (message: string) => void;
}

interface UnlockMethod {
  label: string;
  icon: LucideIcon;
  startUnlock: () => Promise<void>;
}

/**
 * Returns the enrolled alternatives to the PIN, and prompts for biometrics once by itself. The
 * server verifies both, so there are none while offline.
 */
export function useUnlockMethods({
  onUnlocked,
  onError,
}: UnlockHandlers): UnlockMethod[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { passkeys } = useServices();
  const biometry = useBiometry();
  const isAttemptRunningRef = useRef(false);
  const isNetworkConnected = useAppSelector(selectIsNetworkConnected);
  const { currentData: enrolled } = useGetUnlockMethodsQuery(undefined, {
    skip: !isNetworkConnected,
  });
  const enrolledBiometry = enrolled?.hasBiometricKey ? biometry : null;
  const canUseBiometrics = enrolledBiometry !== null;

  async function runAttempt(attemptUnlock: () => Promise<void>) {
    if (isAttemptRunningRef.current) {
      return;
    }
    isAttemptRunningRef.current = true;
    await attemptUnlock().catch(error => onError(getErrorMessage(error)));
    isAttemptRunningRef.current = false;
  }

  async function attemptBiometricUnlock() {
    const result = await dispatch(unlockWithBiometrics());
    if ('profile' in result) {
      onUnlocked(result.profile);
    } else if (result.failure !== 'canceled') {
      onError(
        t(`settings.biometrics.unlockFailures.${result.failure}`, {
          name: biometry?.name,
        }),
      );
    }
  }

  async function attemptPasskeyUnlock() {
    const result = await dispatch(unlockWithPasskey());
    if ('profile' in result) {
      onUnlocked(result.profile);
    } else if (result.failure !== 'canceled') {
      onError(t(`settings.passkeys.failures.${result.failure}`));
    }
  }

  const promptForBiometrics = useEffectEvent(() =>
    runAttempt(attemptBiometricUnlock),
  );
  useEffect(() => {
    if (canUseBiometrics) {
      promptForBiometrics();
    }
  }, [canUseBiometrics]);

  const methods: UnlockMethod[] = [];
  if (enrolledBiometry) {
    methods.push({
      label: t('settings.biometrics.unlockWith', {
        name: enrolledBiometry.name,
      }),
      icon: enrolledBiometry.icon,
      startUnlock: () => runAttempt(attemptBiometricUnlock),
    });
  }
  if (enrolled?.passkeys.length && passkeys.isSupported()) {
    methods.push({
      label: t('settings.passkeys.unlock'),
      icon: KeyRound,
      startUnlock: () => runAttempt(attemptPasskeyUnlock),
    });
  }
  return methods;
}
