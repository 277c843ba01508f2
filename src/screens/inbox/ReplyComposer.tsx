import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { Divider } from '../../components/lists/Divider';
import { Caption } from '../../components/text/Caption';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type {
  MessageChannel,
  ThreadSchema,
} from '../../redux/api/generated-api';
import { useListMessagePagesInfiniteQuery } from '../../redux/api/messaging-api';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { MessageComposer } from '../messages/MessageComposer';
import { CHANNEL_ICONS } from '../messages/channel-icons';

interface ReplyComposerProps {
  thread: ThreadSchema;
  /** Disables sending. The composer stays mounted to keep its draft. */
  isThreadDeleted: boolean;
}

export function ReplyComposer({ thread, isThreadDeleted }: ReplyComposerProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const isDisabled = useIsReadOnly() || isThreadDeleted;
  const messagesQuery = useListMessagePagesInfiniteQuery(thread.id);
  const isThreadEmpty = messagesQuery.currentData?.pages[0]?.items.length === 0;
  const messageKind = isThreadEmpty ? 'firstMessage' : 'reply';
  const [chosenChannel, setChosenChannel] = useState<MessageChannel>();
  const replyChannel =
    thread.channels.find(
      option => option.channel === chosenChannel && !option.unavailableReason,
    )?.channel ?? thread.defaultChannel;

  const name = getFirstName(thread.guardianName);
  const notes = thread.channels.flatMap(({ unavailableReason }) =>
    unavailableReason
      ? [t(`messaging.unavailableReasons.${unavailableReason}`, { name })]
      : [],
  );
  if (replyChannel === 'app' && thread.inviteStatus === 'pending') {
    notes.unshift(t('messaging.thread.invitePending', { name }));
  }
  if (replyChannel === 'sms' && thread.inviteStatus !== 'accepted') {
    notes.unshift(t('messaging.thread.smsRepliesUnavailable', { name }));
  }

  return (
    <>
      <Divider />
      <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1 py-0.5`}>
        <Caption>{t(`messaging.thread.${messageKind}.channelLabel`)}</Caption>
        <View style={tw`max-w-full`}>
          <ChipSelect
            isWrapping
            value={replyChannel}
            onChange={setChosenChannel}
            options={thread.channels.map(({ channel, unavailableReason }) => ({
              value: channel,
              label: t(`messaging.channels.${channel}`),
              icon: CHANNEL_ICONS[channel],
              isDisabled: isDisabled || unavailableReason !== null,
            }))}
          />
        </View>
      </View>
      {notes.length > 0 && (
        <Caption variant="footnote">{notes.join(' ')}</Caption>
      )}
      <MessageComposer
        threadId={thread.id}
        channel={isDisabled ? null : replyChannel}
        label={t(`messaging.thread.${messageKind}.composerLabel`)}
      />
    </>
  );
}
