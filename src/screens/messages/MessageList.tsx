import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type ListRenderItemInfo } from 'react-native';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { MessageSchema, SenderType } from '../../redux/api/generated-api';
import type { PendingMessage } from '../../redux/slices/pending-messages-slice';
import { useTheme } from '../../themes/ThemeProvider';
import { MessageRow } from './MessageRow';
import { PendingMessageRow } from './PendingMessageRow';
import { formatDayLabel } from './day-labels';

// A new message scrolls into view only for a reader who is already near the newest one.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

type ListItem = MessageSchema | PendingMessage;

interface MessageListProps {
  /** Newest first. */
  items: ListItem[];
  viewerType: SenderType;
  /** Shown above the oldest item. */
  topContent: ReactElement | null;
  onTopReached: () => void;
}

function isPending(item: ListItem): item is PendingMessage {
  return !('id' in item);
}

export function MessageList({
  items,
  viewerType,
  topContent,
  onTopReached,
}: MessageListProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const listRef = useRef<FlatList<ListItem>>(null);
  const newestPendingId = items.find(isPending)?.clientMessageId;

  useEffect(() => {
    if (newestPendingId) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newestPendingId]);

  function getDate(item: ListItem): string | null {
    const instant = isPending(item) ? item.writtenAt : item.sentAt;
    return instant ? formats.getLocalDate(instant) : null;
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>) {
    const olderItem = items[index + 1];
    const date = getDate(item);
    const isFirstOfDay = !olderItem || getDate(olderItem) !== date;
    return (
      <View>
        {isFirstOfDay && (
          <Caption role="heading" isCentered style={tw`pt-3`}>
            {date
              ? formatDayLabel(formats, date, today, 'long')
              : t('messaging.writtenEarlier')}
          </Caption>
        )}
        {isPending(item) ? (
          <PendingMessageRow message={item} />
        ) : (
          <MessageRow message={item} viewerType={viewerType} />
        )}
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      tabIndex={0}
      data={items}
      keyExtractor={item => (isPending(item) ? item.clientMessageId : item.id)}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReached={onTopReached}
      ListFooterComponent={topContent}
      contentContainerStyle={tw`px-5 py-1`}
    />
  );
}
