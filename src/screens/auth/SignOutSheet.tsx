import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectQueuedEventCount } from '../../redux/slices/event-queue-slice';
import { signOut } from '../../redux/thunks/session-thunks';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const queuedEventCount = useAppSelector(selectQueuedEventCount);
  const hasQueuedEvents = queuedEventCount > 0;
  return (
    <ConfirmSheet
      icon={LogOut}
      title={t('auth.signOut.title')}
      description={t('auth.signOut.description')}
      confirmLabel={t(
        hasQueuedEvents ? 'auth.signOut.anyway' : 'auth.signOut.label',
      )}
      isDestructive={hasQueuedEvents}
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
    </ConfirmSheet>
  );
}
