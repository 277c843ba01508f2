import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useGetThreadQuery } from '../../redux/api/messaging-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { getFirstName } from '../../utils/names';
import { StackScreen } from '../common/StackScreen';
import { Conversation } from '../messages/Conversation';
import { ConversationSkeleton } from '../messages/ConversationSkeleton';
import { ReplyComposer } from './ReplyComposer';
import { formatGuardianRelation } from './guardian-labels';

export function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const threadQuery = useGetThreadQuery({ id: route.params.guardianId });
  const thread = threadQuery.currentData;

  return (
    <StackScreen
      title={thread?.guardianName}
      subtitle={thread && formatGuardianRelation(t, thread.studentNames)}
      isScrollable={false}
      headerAction={
        thread && (
          <IconButton
            variant="tinted"
            icon={Phone}
            label={t('messaging.thread.call', { name: thread.guardianName })}
            onPress={() => callPhone(thread.guardianPhone)}
          />
        )
      }
      footer={thread && <ReplyComposer thread={thread} />}
    >
      <QueryBoundary
        isPadded
        query={threadQuery}
        skeleton={<ConversationSkeleton />}
      >
        {({ id, guardianName, defaultChannel }) => (
          <Conversation
            threadId={id}
            viewerType="staff"
            emptyState={
              <EmptyState
                icon={MessageCircle}
                title={t('messaging.noMessages')}
                description={t(
                  defaultChannel
                    ? 'messaging.thread.emptyDescription'
                    : 'messaging.thread.unreachableDescription',
                  { name: getFirstName(guardianName) },
                )}
              />
            }
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
