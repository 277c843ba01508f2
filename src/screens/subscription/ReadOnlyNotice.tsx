import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Icon } from '../../components/images/Icon';
import { Card } from '../../components/layout/Card';
import { AppText } from '../../components/text/AppText';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { useSubscriptionState } from './useSubscriptionState';

/** The subscribe prompt: a banner, or with isProminent a card. Renders nothing while subscribed. */
export function ReadOnlyNotice({ isProminent }: { isProminent?: boolean }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const navigation = useNavigation();
  const { role } = useMembership();
  const { billing } = useServices();
  const { phase } = useSubscriptionState();
  const isReadOnly = useIsReadOnly();
  if (!isReadOnly) {
    return null;
  }

  const title = t(`subscription.title.${phase}`);
  const action =
    role === 'admin'
      ? {
          label: t('subscription.subscribe'),
          onPress: () => navigation.navigate('Subscription'),
        }
      : undefined;

  if (!isProminent || isNarrow) {
    const message = t(
      action
        ? 'subscription.readOnly.changesOff'
        : 'subscription.readOnly.askAdmin',
    );
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        title={`${title}.`}
        message={message}
        action={action}
      />
    );
  }
  return (
    <Card tone="warning">
      <View style={tw`flex-row items-center gap-2`}>
        <Icon icon={Hourglass} color="warningText" />
        <AppText variant="heading" color="warningText" style={tw`flex-1`}>
          {title}
        </AppText>
      </View>
      <AppText>
        {t(
          action
            ? 'subscription.readOnly.adminDescription'
            : 'subscription.readOnly.staffDescription',
        )}
      </AppText>
      {action && (
        <Button
          isCompact
          label={
            billing.plans.length > 0
              ? action.label
              : t('subscription.contactToSubscribe')
          }
          onPress={action.onPress}
        />
      )}
    </Card>
  );
}
