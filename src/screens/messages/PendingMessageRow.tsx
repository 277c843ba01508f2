import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useAppDispatch } from '../../redux/hooks';
import {
  messageSubmitted,
  pendingMessagesRemoved,
  type PendingMessage,
} from '../../redux/slices/pending-messages-slice';
import { MessageBubble } from './MessageBubble';
import { MessageFootnote } from './MessageFootnote';
import { SendFailure } from './SendFailure';

export function PendingMessageRow({ message }: { message: PendingMessage }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  return (
    <MessageBubble isOutgoing body={message.body}>
      {message.hasFailed ? (
        <SendFailure
          channel={message.channel}
          onRetry={() => dispatch(messageSubmitted(message))}
        >
          <InlineButton
            isFootnote
            label={t('common.delete')}
            color="textSecondary"
            onPress={() => setIsConfirmingDeletion(true)}
          />
        </SendFailure>
      ) : (
        <MessageFootnote icon={Clock} text={t('messaging.sending')} />
      )}
      {isConfirmingDeletion && (
        <ConfirmSheet
          isDestructive
          icon={Trash}
          title={t('messaging.deleteUnsent.title')}
          description={t('messaging.deleteUnsent.description')}
          confirmLabel={t('messaging.deleteUnsent.confirm')}
          onConfirm={() =>
            dispatch(pendingMessagesRemoved([message.clientMessageId]))
          }
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </MessageBubble>
  );
}
