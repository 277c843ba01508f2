import type { LucideIcon } from 'lucide-react-native';
import FingerprintPattern from 'lucide-react-native/icons/fingerprint-pattern';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { BiometryType } from '../services/biometrics/biometrics-service';
import { useServices } from './useServices';

export interface Biometry {
  /** The device's own name for it, as it reads inside a sentence. */
  name: string;
  icon: LucideIcon;
}

/** Returns the biometric sensor, or null while none is known to be usable. */
export function useBiometry(): Biometry | null {
  const { t } = useTranslation();
  const { biometrics } = useServices();
  const [type, setType] = useState<BiometryType | null>(null);

  useEffect(() => {
    biometrics.getBiometryType().then(setType);
  }, [biometrics]);

  return (
    type && {
      name: t(`settings.biometrics.names.${type}`),
      icon: type === 'faceId' ? ScanFace : FingerprintPattern,
    }
  );
}
