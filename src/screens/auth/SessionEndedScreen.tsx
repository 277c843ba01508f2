import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useAppDispatch } from '../../redux/hooks';
import {
  endReasonChanged,
  type EndReason,
} from '../../redux/slices/auth-slice';
import { NoticeScreen } from './NoticeScreen';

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
  return (
    <NoticeScreen
      {...ILLUSTRATION_BY_REASON[reason]}
      title={t(`auth.ended.${reason}.title`)}
      description={t(`auth.ended.${reason}.description`)}
      footer={
        <Button
          label={t(
            reason === 'account_deleted'
              ? 'common.done'
              : 'auth.ended.backToSignIn',
          )}
          onPress={() => dispatch(endReasonChanged(null))}
        />
      }
    />
  );
}
