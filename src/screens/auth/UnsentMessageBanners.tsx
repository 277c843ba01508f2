import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectUnsentNotice } from '../../redux/slices/unsent-notice-slice';
import { IS_ACCESS_KEPT_BY_REASON } from '../../redux/thunks/message-thunks';

/** Says how many unsent messages a forced sign-out deleted, and how many it kept. */
export function UnsentMessageBanners() {
  const { t } = useTranslation();
  const notice = useAppSelector(selectUnsentNotice);
  if (!notice) {
    return null;
  }
  const { reason, deletedCount, keptCount } = notice;
  const keptTitleKey = IS_ACCESS_KEPT_BY_REASON[reason]
    ? 'title'
    : 'otherCenterTitle';
  return (
    <>
      {deletedCount > 0 && (
        <Banner
          tone="danger"
          icon={MessageCircleWarning}
          title={t('messaging.unsentNotice.title', { count: deletedCount })}
          message={t('messaging.unsentNotice.deleted', { count: deletedCount })}
        />
      )}
      {keptCount > 0 && (
        <Banner
          tone="warning"
          icon={MessageCircleWarning}
          title={t(`messaging.unsentNotice.${keptTitleKey}`, {
            count: keptCount,
          })}
          message={t('messaging.unsentNotice.kept', { count: keptCount })}
        />
      )}
    </>
  );
}
