import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import School from 'lucide-react-native/icons/school';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { IconCircle } from '../../components/images/IconCircle';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  endNoticeDismissed,
  selectSignInIdentifier,
  type EndReason,
} from '../../redux/slices/auth-slice';
import { CodeRequestScreen } from './CodeRequestScreen';
import { NoticeScreen } from './NoticeScreen';
import { UnsentMessageBanners } from './UnsentMessageBanners';

const ILLUSTRATION_BY_REASON = {
  invite_revoked: { icon: UserRoundX, tone: 'warning' },
  staff_deactivated: { icon: UserRoundX, tone: 'warning' },
  phone_changed: { icon: Smartphone, tone: 'warning' },
  pin_changed: { icon: KeyRound, tone: 'info' },
  signed_out_remotely: { icon: LogOut, tone: 'info' },
  expired: { icon: Clock, tone: 'info' },
  account_deleted: { icon: Check, tone: 'primary' },
} as const;

export function SessionEndedScreen({ reason }: { reason: EndReason }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const identifier = useAppSelector(selectSignInIdentifier);
  const headingProps = {
    ...ILLUSTRATION_BY_REASON[reason],
    title: t(`auth.ended.${reason}.title`),
    description: t(`auth.ended.${reason}.description`),
  };
  const closeButtonProps = {
    label: t(
      reason === 'account_deleted' ? 'common.done' : 'auth.ended.backToSignIn',
    ),
    onPress: () => dispatch(endNoticeDismissed()),
  };

  if (!identifier) {
    return (
      <NoticeScreen {...headingProps} footer={<Button {...closeButtonProps} />}>
        <UnsentMessageBanners />
      </NoticeScreen>
    );
  }

  return (
    <CodeRequestScreen
      {...headingProps}
      identifier={identifier}
      purpose="otherCenter"
      secondaryAction={
        <Button isCompact variant="text" {...closeButtonProps} />
      }
    >
      <UnsentMessageBanners />
      <ListGroup>
        <ListRow
          leading={<IconCircle icon={School} />}
          title={t('auth.ended.otherCenter.title')}
          subtitle={t('auth.ended.otherCenter.description')}
        />
      </ListGroup>
    </CodeRequestScreen>
  );
}
