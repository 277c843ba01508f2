import { useNavigation } from '@react-navigation/native';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useMembership } from '../../hooks/useMembership';
import { useAppSelector } from '../../redux/hooks';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';

/** The server lists only threads that have a message, so a failed first message has no row. */
export function FailedMessagesBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const membership = useMembership();
  const failedMessages = useAppSelector(selectPendingMessages).filter(
    message => message.hasFailed && message.membershipId === membership.id,
  );
  const latestMessage = failedMessages.at(-1);
  return latestMessage ? (
    <Banner
      tone="danger"
      icon={MessageCircleWarning}
      title={t('messaging.unsentNotice.title', {
        count: failedMessages.length,
      })}
      action={{
        label: t('messaging.inbox.openUnsent'),
        onPress: () =>
          navigation.navigate('Thread', { guardianId: latestMessage.threadId }),
      }}
    />
  ) : null;
}
