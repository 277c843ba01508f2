import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/feedback/Banner';

interface RestrictionNoticeProps {
  restriction: string | null;
  isAcknowledged?: boolean;
  onAcknowledge?: () => void;
}

export function RestrictionNotice({
  restriction,
  isAcknowledged,
  onAcknowledge,
}: RestrictionNoticeProps) {
  const { t } = useTranslation();
  if (!restriction) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={isAcknowledged ? ShieldCheck : ShieldAlert}
      title={`${t('desk.safety.restriction')}.`}
      message={restriction}
      action={
        onAcknowledge && {
          label: t(
            isAcknowledged
              ? 'desk.safety.acknowledged'
              : 'desk.safety.acknowledge',
          ),
          isDisabled: isAcknowledged,
          onPress: onAcknowledge,
        }
      }
    />
  );
}
