import ConciergeBell from 'lucide-react-native/icons/concierge-bell';
import MailQuestionMark from 'lucide-react-native/icons/mail-question-mark';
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

export function NoInviteScreen({
  navigation,
  route,
}: RootScreenProps<'NoInvite'>) {
  const { t } = useTranslation();
  const { device } = useServices();
  const phone = formatPhone(route.params.phone, device.getCountryCode());
  return (
    <NoticeScreen
      icon={MailQuestionMark}
      tone="warning"
      title={t('auth.noInvite.title')}
      description={t('auth.noInvite.description', { phone })}
      onBack={navigation.goBack}
      footer={
        <Button label={t('auth.noInvite.retry')} onPress={navigation.goBack} />
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={Phone} />}
          title={t('auth.noInvite.checkNumber')}
          subtitle={t('auth.noInvite.checkNumberHint')}
        />
        <ListRow
          leading={<IconCircle icon={ConciergeBell} />}
          title={t('auth.noInvite.askDesk')}
          subtitle={t('auth.noInvite.askDeskHint')}
        />
      </ListGroup>
    </NoticeScreen>
  );
}
