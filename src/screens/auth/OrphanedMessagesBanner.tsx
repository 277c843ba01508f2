import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectUser } from '../../redux/slices/profile-slice';
import {
  orphanedNoticeDismissed,
  selectOrphanedCountByUserId,
} from '../../redux/slices/unsent-notice-slice';

/** Says how many unsent messages were deleted with a membership that was not open. */
export function OrphanedMessagesBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const countByUserId = useAppSelector(selectOrphanedCountByUserId);
  const count = user && countByUserId[user.id];
  return count ? (
    <Banner
      tone="danger"
      icon={MessageCircleWarning}
      title={t('messaging.unsentNotice.formerCenterTitle', { count })}
      message={t('messaging.unsentNotice.deleted', { count })}
      action={{
        label: t('common.close'),
        onPress: () => dispatch(orphanedNoticeDismissed(user.id)),
      }}
    />
  ) : null;
}
