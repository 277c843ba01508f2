import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { useAppDispatch } from '../../redux/hooks';
import {
  messageSubmitted,
  type PendingMessage,
} from '../../redux/slices/pending-messages-slice';
import { DeleteUnsentButton } from './DeleteUnsentButton';
import { MessageBubble } from './MessageBubble';
import { MessageFootnote } from './MessageFootnote';
import { SendFailure } from './SendFailure';

export function PendingMessageRow({ message }: { message: PendingMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <MessageBubble isOutgoing body={message.body}>
      {message.hasFailed ? (
        <SendFailure
          channel={message.channel}
          onRetry={() => dispatch(messageSubmitted(message))}
        >
          <DeleteUnsentButton clientMessageId={message.clientMessageId} />
        </SendFailure>
      ) : (
        <MessageFootnote icon={Clock} text={t('messaging.sending')} />
      )}
    </MessageBubble>
  );
}
