import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import type { SenderType } from '../../redux/api/generated-api';
import { useListMessagePagesInfiniteQuery } from '../../redux/api/messaging-api';
import { useAppSelector } from '../../redux/hooks';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';
import { useTheme } from '../../themes/ThemeProvider';
import { ConversationSkeleton } from './ConversationSkeleton';
import { MessageList } from './MessageList';
import { useMarkThreadRead } from './useMarkThreadRead';

interface ConversationProps {
  threadId: string;
  viewerType: SenderType;
  emptyState: ReactNode;
}

/** A thread's messages, followed by those that this device has not sent yet. */
export function Conversation({
  threadId,
  viewerType,
  emptyState,
}: ConversationProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const query = useListMessagePagesInfiniteQuery(threadId);
  const messages = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const pendingMessages = useAppSelector(selectPendingMessages)
    .filter(message => message.threadId === threadId)
    .reverse();
  const items = [...pendingMessages, ...messages];
  useMarkThreadRead(
    threadId,
    messages.find(message => message.senderType !== viewerType)?.id,
  );

  if (items.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={tw`grow px-5`}>
        <QueryBoundary query={query} skeleton={<ConversationSkeleton />}>
          {() => emptyState}
        </QueryBoundary>
      </ScrollView>
    );
  }

  // Unsent messages also show while the thread itself cannot be loaded.
  const hasEarlierMessages = query.hasNextPage || !query.currentData;
  return (
    <MessageList
      items={items}
      viewerType={viewerType}
      onTopReached={() => {
        if (query.hasNextPage && !query.isFetching && !query.isError) {
          query.fetchNextPage();
        }
      }}
      topContent={
        hasEarlierMessages ? (
          <Button
            variant="text"
            label={t('messaging.loadEarlier')}
            isBusy={query.isFetching}
            onPress={query.hasNextPage ? query.fetchNextPage : query.refetch}
          />
        ) : null
      }
    />
  );
}
