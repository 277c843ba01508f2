import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppPressable } from '../../components/buttons/AppPressable';
import { UnreadDot } from '../../components/feedback/UnreadDot';
import { Avatar } from '../../components/images/Avatar';
import { Icon } from '../../components/images/Icon';
import { AppText } from '../../components/text/AppText';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useMembership } from '../../hooks/useMembership';
import type { ThreadSummarySchema } from '../../redux/api/generated-api';
import { useAppSelector } from '../../redux/hooks';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { CHANNEL_ICONS } from '../messages/channel-icons';
import { formatDayLabel } from '../messages/day-labels';

interface ThreadRowProps {
  thread: ThreadSummarySchema;
  today: string;
}

export function ThreadRow({ thread, today }: ThreadRowProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const formats = useFormats();
  const date = formats.getLocalDate(thread.lastMessageAt);

  return (
    <AppPressable
      onPress={() =>
        navigation.navigate('Thread', { guardianId: thread.guardianId })
      }
      style={tw`flex-row items-center gap-3 py-2.5`}
    >
      <Avatar name={thread.guardianName} size={48} />
      <View style={tw`flex-1`}>
        <View style={tw`flex-row items-center gap-2`}>
          <AppText weight="semibold" numberOfLines={1} style={tw`flex-1`}>
            {thread.guardianName}
          </AppText>
          <Caption variant="footnote">
            {date === today
              ? formats.formatTime(thread.lastMessageAt)
              : formatDayLabel(formats, date, today, 'short')}
          </Caption>
        </View>
        <View style={tw`flex-row items-center gap-1.5`}>
          <LastMessagePreview thread={thread} />
          {thread.isUnread && <UnreadDot label={t('messaging.unread')} />}
        </View>
      </View>
    </AppPressable>
  );
}

function LastMessagePreview({ thread }: { thread: ThreadSummarySchema }) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const membership = useMembership();
  const unsentMessage = useAppSelector(selectPendingMessages).find(
    message => message.threadId === thread.id && message.hasFailed,
  );

  if (unsentMessage || thread.deliveryStatus === 'failed') {
    const { channel } = unsentMessage ?? thread;
    return (
      <>
        <Icon icon={CircleAlert} size={16} color="dangerText" />
        <Caption color="dangerText" numberOfLines={1} style={tw`flex-1`}>
          {t(`messaging.sendFailure.${channel}`)}
        </Caption>
      </>
    );
  }

  const color = thread.isUnread ? 'text' : 'textSecondary';
  const preview = thread.preview.replace(/\s+/g, ' ') || t('messaging.noText');
  const senderLabel =
    thread.staffMemberId === membership.id
      ? t('messaging.inbox.you')
      : thread.staffName && getFirstName(thread.staffName);
  return (
    <>
      <View role="img" aria-label={t(`messaging.channels.${thread.channel}`)}>
        <Icon icon={CHANNEL_ICONS[thread.channel]} size={16} color={color} />
      </View>
      <Caption color={color} numberOfLines={1} style={tw`flex-1`}>
        {senderLabel ? `${senderLabel}: ${preview}` : preview}
      </Caption>
    </>
  );
}
