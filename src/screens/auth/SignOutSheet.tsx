import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectQueuedEventCount } from '../../redux/slices/event-queue-slice';
import { selectPendingMessages } from '../../redux/slices/pending-messages-slice';
import { signOut } from '../../redux/thunks/session-thunks';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedEventCount = useAppSelector(selectQueuedEventCount);
  const hasQueuedEvents = queuedEventCount > 0;
  const unsentMessageCount = useAppSelector(selectPendingMessages).length;
  const hasUnsentMessages = unsentMessageCount > 0;
  const hasUnsentWork = hasQueuedEvents || hasUnsentMessages;
  return (
    <ConfirmSheet
      icon={LogOut}
      title={t('auth.signOut.title')}
      description={t('auth.signOut.description')}
      confirmLabel={t(
        hasUnsentWork ? 'auth.signOut.anyway' : 'auth.signOut.label',
      )}
      isDestructive={hasUnsentWork}
      onConfirm={() => dispatch(signOut())}
      onClose={onClose}
    >
      {hasQueuedEvents && (
        <Banner
          tone="warning"
          icon={CloudOff}
          title={t('auth.signOut.queuedTitle', { count: queuedEventCount })}
          message={t('auth.signOut.queuedMessage', { count: queuedEventCount })}
        />
      )}
      {hasUnsentMessages && (
        <Banner
          tone="warning"
          icon={MessageCircleWarning}
          title={t('messaging.signOutWarning.title', {
            count: unsentMessageCount,
          })}
          message={t('messaging.signOutWarning.message', {
            count: unsentMessageCount,
          })}
        />
      )}
    </ConfirmSheet>
  );
}
