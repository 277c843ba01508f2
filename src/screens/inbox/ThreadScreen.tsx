import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { usePhoneCall } from '../../hooks/usePhoneCall';
import { useGetThreadQuery } from '../../redux/api/messaging-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { getErrorCode } from '../../utils/api-errors';
import { getFirstName } from '../../utils/names';
import { StackScreen } from '../common/StackScreen';
import { Conversation } from '../messages/Conversation';
import { ConversationSkeleton } from '../messages/ConversationSkeleton';
import { DeletedThread } from './DeletedThread';
import { ReplyComposer } from './ReplyComposer';
import { formatGuardianRelation } from './guardian-labels';

export function ThreadScreen({ route }: RootScreenProps<'Thread'>) {
  const { t } = useTranslation();
  const callPhone = usePhoneCall();
  const threadQuery = useGetThreadQuery({ id: route.params.guardianId });
  const thread = threadQuery.currentData;
  // In state, because the error of a later refetch replaces the 404.
  const [deletedThreadId, setDeletedThreadId] = useState<string>();
  const isDeleted = deletedThreadId === route.params.guardianId;
  if (
    !isDeleted &&
    !threadQuery.isFetching &&
    getErrorCode(threadQuery.error) === 'not_found'
  ) {
    setDeletedThreadId(route.params.guardianId);
  }
  const fallbackTitle = isDeleted
    ? t('messaging.deletedThread.header')
    : undefined;

  return (
    <StackScreen
      title={thread?.guardianName ?? fallbackTitle}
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
      footer={
        thread && <ReplyComposer thread={thread} isThreadDeleted={isDeleted} />
      }
    >
      {isDeleted ? (
        <DeletedThread threadId={route.params.guardianId} />
      ) : (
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
      )}
    </StackScreen>
  );
}
