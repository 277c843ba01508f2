import { i18n } from '../../i18n/i18n';
import type {
  BiometricFailure,
  BiometricPrompt,
} from '../../services/biometrics/biometrics-service';
import { api, type ProfileSchema } from '../api/generated-api';
import type { AppThunk } from '../types';

type BiometricResult =
  { profile: ProfileSchema } | { failure: BiometricFailure };

/**
 * Registers a new key, and keeps it only if it then passes a biometric check. pin can be omitted
 * directly after sign-in. Resolves to the failure, if any.
 */
export function enableBiometrics(
  pin?: string,
): AppThunk<Promise<BiometricFailure | null>> {
  return async (dispatch, _getState, { biometrics }) => {
    const publicKey = await biometrics.createKey();
    await dispatch(
      api.endpoints.registerBiometricKey.initiate(
        { biometricKeyBody: { publicKey, pin } },
        { track: false },
      ),
    ).unwrap();
    const result = await dispatch(
      verifyBiometrics({
        message: i18n.t('settings.biometrics.confirmPrompt'),
        cancelLabel: i18n.t('common.cancel'),
      }),
    );
    if ('profile' in result) {
      return null;
    }
    await dispatch(disableBiometrics());
    return result.failure;
  };
}

export function disableBiometrics(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { biometrics }) => {
    await dispatch(api.endpoints.removeBiometricKey.initiate()).unwrap();
    await biometrics.deleteKey();
  };
}

export function unlockWithBiometrics(): AppThunk<Promise<BiometricResult>> {
  return async dispatch => {
    const result = await dispatch(
      verifyBiometrics({
        message: i18n.t('settings.biometrics.unlockPrompt'),
        cancelLabel: i18n.t('settings.biometrics.usePin'),
      }),
    );
    if ('failure' in result && result.failure === 'keyInvalidated') {
      await dispatch(disableBiometrics());
    }
    return result;
  };
}

function verifyBiometrics(
  prompt: BiometricPrompt,
): AppThunk<Promise<BiometricResult>> {
  return async (dispatch, _getState, { biometrics }) => {
    const { challenge } = await dispatch(
      api.endpoints.startBiometricUnlock.initiate(),
    ).unwrap();
    const result = await biometrics.signChallenge(challenge, prompt);
    if ('failure' in result) {
      return result;
    }
    const profile = await dispatch(
      api.endpoints.verifyBiometricSignature.initiate({
        biometricSignatureBody: result,
      }),
    ).unwrap();
    return { profile };
  };
}
