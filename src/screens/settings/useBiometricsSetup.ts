import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import type { Biometry } from '../../hooks/useBiometry';
import { useAppDispatch } from '../../redux/hooks';
import { enableBiometrics } from '../../redux/thunks/biometric-thunks';

/** Returns a function that enables biometrics, reports the result and resolves to its success. */
export function useBiometricsSetup({
  name,
}: Biometry): (pin?: string) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return async pin => {
    const failure = await dispatch(enableBiometrics(pin));
    if (!failure) {
      showToast(t('settings.biometrics.enabled', { name }));
    } else if (failure !== 'canceled') {
      showToast(t('settings.biometrics.setupFailed', { name }), {
        isError: true,
      });
    }
    return !failure;
  };
}
