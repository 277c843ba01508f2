import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { usePhoneCall } from '../../hooks/usePhoneCall';

export function CallButton({ name, phone }: { name: string; phone: string }) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  return (
    <IconButton
      variant="tinted"
      icon={Phone}
      label={t('desk.actions.call', { name })}
      onPress={() => callPhone(phone)}
    />
  );
}
