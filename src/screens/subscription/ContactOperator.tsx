import Mail from 'lucide-react-native/icons/mail';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { Caption } from '../../components/text/Caption';
import { useMembership } from '../../hooks/useMembership';

interface ContactOperatorProps {
  supportEmail: string;
  isSubscribed: boolean;
}

export function ContactOperator({
  supportEmail,
  isSubscribed,
}: ContactOperatorProps) {
  const { t } = useTranslation();
  const { center } = useMembership();

  function composeEmail() {
    const subject = encodeURIComponent(
      t('subscription.emailSubject', { name: center.name }),
    );
    Linking.openURL(`mailto:${supportEmail}?subject=${subject}`).catch(() =>
      showToast(t('subscription.noMailApp', { email: supportEmail }), {
        isError: true,
      }),
    );
  }

  return (
    <>
      <Button
        icon={Mail}
        variant={isSubscribed ? 'secondary' : 'primary'}
        label={t(
          isSubscribed
            ? 'subscription.contactToChange'
            : 'subscription.contactToSubscribe',
        )}
        onPress={composeEmail}
      />
      <Caption isCentered selectable>
        {supportEmail}
      </Caption>
    </>
  );
}
