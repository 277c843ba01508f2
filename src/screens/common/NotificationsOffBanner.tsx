import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/feedback/Banner';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { usePushPermissionRequest } from '../../hooks/usePushPermissionRequest';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../redux/hooks';
import { selectPushPermission } from '../../redux/slices/notifications-slice';

export function NotificationsOffBanner() {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = useAppSelector(selectPushPermission);
  const requestPermission = usePushPermissionRequest();
  const [enableNotifications] = useAsyncAction(async () => {
    // After a refusal the system no longer asks, and only its settings can grant the permission.
    if ((await requestPermission()) === 'denied' && permission === 'denied') {
      await push.openSettings();
    }
  });

  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="info"
      icon={BellOff}
      message={t('notifications.off')}
      action={{
        label: t('notifications.turnOn'),
        onPress: enableNotifications,
      }}
    />
  );
}
