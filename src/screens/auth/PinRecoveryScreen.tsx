import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useServices';
import { maskIdentifier } from '../../utils/identifiers';
import { CodeRequestScreen } from './CodeRequestScreen';
import { SignOutButton } from './SignOutButton';

const ILLUSTRATION_BY_CAUSE = {
  locked: { icon: LockKeyhole, tone: 'danger' },
  forgotten: { icon: KeyRound, tone: 'primary' },
} as const;

interface PinRecoveryScreenProps {
  cause: keyof typeof ILLUSTRATION_BY_CAUSE;
  identifier: string;
  onBack?: () => void;
}

export function PinRecoveryScreen({
  cause,
  identifier,
  onBack,
}: PinRecoveryScreenProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <CodeRequestScreen
      {...ILLUSTRATION_BY_CAUSE[cause]}
      identifier={identifier}
      purpose="pinReset"
      title={t(`auth.recovery.${cause}.title`)}
      description={t(`auth.recovery.${cause}.description`, {
        recipient: maskIdentifier(identifier, device.getCountryCode()),
      })}
      onBack={onBack}
      secondaryAction={cause === 'locked' && <SignOutButton />}
    />
  );
}
