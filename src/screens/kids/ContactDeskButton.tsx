import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useMembership } from '../../hooks/useMembership';
import { usePhoneCall } from '../../hooks/usePhoneCall';

/** Calls the center, or opens Messages if the center has no phone. */
export function ContactDeskButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { phone } = useMembership().center;
  const callPhone = usePhoneCall();
  return phone ? (
    <Button
      variant="secondary"
      isCompact
      icon={Phone}
      label={t('kids.callDesk')}
      onPress={() => callPhone(phone)}
    />
  ) : (
    <Button
      variant="secondary"
      isCompact
      icon={MessageCircle}
      label={t('kids.messageDesk')}
      onPress={() =>
        navigation.navigate('ParentTabs', { screen: 'Messages' }, { pop: true })
      }
    />
  );
}
