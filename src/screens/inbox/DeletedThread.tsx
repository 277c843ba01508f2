import { useNavigation } from '@react-navigation/native';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useAppSelector } from '../../redux/hooks';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';
import { useTheme } from '../../themes/ThemeProvider';
import { DeleteUnsentButton } from '../messages/DeleteUnsentButton';
import { MessageBubble } from '../messages/MessageBubble';
import { SendFailure } from '../messages/SendFailure';

/** A thread that returns 404. Its unsent messages stay readable until the user deletes them. */
export function DeletedThread({ threadId }: { threadId: string }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const unsentMessages = useAppSelector(selectPendingMessages).filter(
    message => message.threadId === threadId,
  );

  return (
    <ScrollView tabIndex={0} contentContainerStyle={tw`grow px-5 py-1`}>
      {unsentMessages.length > 0 ? (
        <Banner
          tone="warning"
          icon={UserX}
          title={t('messaging.deletedThread.reason')}
          message={t('messaging.deletedThread.unsent', {
            count: unsentMessages.length,
          })}
        />
      ) : (
        <EmptyState
          icon={UserX}
          title={t('messaging.deletedThread.title')}
          description={t('messaging.deletedThread.reason')}
          action={{
            label: t('messaging.deletedThread.goBack'),
            onPress: navigation.goBack,
          }}
        />
      )}
      {unsentMessages.map(({ clientMessageId, body, channel }) => (
        <MessageBubble key={clientMessageId} isOutgoing body={body}>
          <SendFailure channel={channel}>
            <DeleteUnsentButton clientMessageId={clientMessageId} />
          </SendFailure>
        </MessageBubble>
      ))}
    </ScrollView>
  );
}
