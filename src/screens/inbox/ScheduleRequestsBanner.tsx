import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { usePendingRequestCount } from '../../hooks/usePendingRequestCount';

export function ScheduleRequestsBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePendingRequestCount();
  return count > 0 ? (
    <Banner
      tone="primary"
      icon={ArrowRightLeft}
      title={t('messaging.inbox.requestCount', { count })}
      message={t('messaging.inbox.requestsNeedAnswer', { count })}
      action={{
        label: t('messaging.inbox.reviewRequests'),
        onPress: () => navigation.navigate('ScheduleRequests'),
      }}
    />
  ) : null;
}
