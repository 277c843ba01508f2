import Paperclip from 'lucide-react-native/icons/paperclip';
import Scissors from 'lucide-react-native/icons/scissors';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormats } from '../../hooks/useFormats';
import {
  useRetryMessageMutation,
  type MessageSchema,
  type SenderType,
} from '../../redux/api/generated-api';
import { joinDetails } from '../../utils/details';
import { getFirstName } from '../../utils/names';
import { MessageBubble } from './MessageBubble';
import { MessageFootnote } from './MessageFootnote';
import { SendFailure } from './SendFailure';
import { CHANNEL_ICONS } from './channel-icons';

interface MessageRowProps {
  message: MessageSchema;
  viewerType: SenderType;
}

export function MessageRow({ message, viewerType }: MessageRowProps) {
  const { t } = useTranslation();
  const attachmentNames = message.droppedAttachmentNames.map(
    name => name || t('messaging.unnamedAttachment'),
  );
  return (
    <MessageBubble
      body={message.body || t('messaging.noText')}
      isOutgoing={message.senderType === viewerType}
    >
      {attachmentNames.length > 0 && (
        <MessageFootnote
          icon={Paperclip}
          color="warningText"
          text={t('messaging.droppedAttachments', {
            count: attachmentNames.length,
            names: attachmentNames.join(', '),
          })}
        />
      )}
      {message.isTruncated && (
        <MessageFootnote
          icon={Scissors}
          color="warningText"
          text={t('messaging.truncated')}
        />
      )}
      {viewerType === 'staff' && message.deliveryStatus === 'failed' ? (
        <DeliveryFailure message={message} />
      ) : (
        <MessageDetails message={message} viewerType={viewerType} />
      )}
    </MessageBubble>
  );
}

function MessageDetails({ message, viewerType }: MessageRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormats();
  const { channel, staffName, deliveryStatus, sentAt } = message;
  const isChannelShown = viewerType === 'staff' || channel !== 'app';
  const isDeliveryShown =
    viewerType === 'staff' &&
    message.senderType === 'staff' &&
    channel !== 'app';
  const details = [
    isChannelShown && t(`messaging.channels.${channel}`),
    staffName && getFirstName(staffName),
    formatTime(sentAt),
    isDeliveryShown &&
      t(deliveryStatus === 'queued' ? 'messaging.queued' : 'messaging.sent'),
  ];
  return (
    <MessageFootnote
      icon={isChannelShown ? CHANNEL_ICONS[channel] : undefined}
      text={joinDetails(...details)}
    />
  );
}

function DeliveryFailure({ message }: { message: MessageSchema }) {
  const [retryMessage] = useRetryMessageMutation();
  const [retryDelivery, isRetrying] = useAsyncAction(() =>
    retryMessage({ id: message.id }).unwrap(),
  );
  return (
    <SendFailure
      channel={message.channel}
      isRetrying={isRetrying}
      onRetry={retryDelivery}
    />
  );
}
