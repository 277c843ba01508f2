import Clock from 'lucide-react-native/icons/clock';
import MessageSquareX from 'lucide-react-native/icons/message-square-x';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { formatPhone } from '../../utils/phones';
import { NoticeScreen } from './NoticeScreen';

export function CodeUndeliverableScreen({
  navigation,
  route,
}: RootScreenProps<'CodeUndeliverable'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const phone = formatPhone(route.params.phone, device.getCountryCode());
  return (
    <NoticeScreen
      icon={MessageSquareX}
      tone="warning"
      title={t('auth.undeliverable.title')}
      description={t('auth.undeliverable.description', { phone })}
      onBack={navigation.goBack}
      footer={
        <Button label={t('common.tryAgain')} onPress={navigation.goBack} />
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={Phone} />}
          title={t('auth.undeliverable.landline')}
          subtitle={t('auth.undeliverable.landlineHint')}
        />
        <ListRow
          leading={<IconCircle icon={Clock} />}
          title={t('auth.undeliverable.mobile')}
          subtitle={t('auth.undeliverable.mobileHint')}
        />
      </ListGroup>
    </NoticeScreen>
  );
}
