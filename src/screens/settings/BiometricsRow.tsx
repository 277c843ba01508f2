import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/images/Icon';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { Biometry } from '../../hooks/useBiometry';
import { useGetUnlockMethodsQuery } from '../../redux/api/generated-api';
import { useAppDispatch } from '../../redux/hooks';
import { disableBiometrics } from '../../redux/thunks/biometric-thunks';
import { CurrentPinSheet } from './CurrentPinSheet';
import { useBiometricsSetup } from './useBiometricsSetup';

export function BiometricsRow({ biometry }: { biometry: Biometry }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { data: unlockMethods } = useGetUnlockMethodsQuery();
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(false);
  const setUpBiometrics = useBiometricsSetup(biometry);
  const [removeKey] = useAsyncAction(() => dispatch(disableBiometrics()));
  const { name, icon } = biometry;

  async function handlePinSubmit(pin: string) {
    await setUpBiometrics(pin);
    setIsPinSheetOpen(false);
  }

  return (
    <>
      <SwitchRow
        leading={<Icon icon={icon} size={22} />}
        title={t('settings.biometrics.unlockWith', { name })}
        value={unlockMethods?.hasBiometricKey ?? false}
        isDisabled={!unlockMethods}
        onChange={isEnabled =>
          isEnabled ? setIsPinSheetOpen(true) : removeKey()
        }
      />
      {isPinSheetOpen && (
        <CurrentPinSheet
          description={t('settings.biometrics.sharedDeviceWarning')}
          onSubmit={handlePinSubmit}
          onClose={() => setIsPinSheetOpen(false)}
        />
      )}
    </>
  );
}
