import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAppSelector } from '../../redux/hooks';
import { selectIsOnline } from '../../redux/slices/connection-slice';

export function OfflineNotice() {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  return isOnline ? null : (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('common.offline.title')}
      message={t('common.offline.message')}
    />
  );
}
