import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import type { StaffMemberSchema } from '../../redux/api/generated-api';

export function StaffInviteBadge({
  staffMember,
}: {
  staffMember: StaffMemberSchema;
}) {
  const { t } = useTranslation();
  return staffMember.latestInvite?.deliveryStatus === 'failed' ? (
    <Badge tone="danger" icon={CircleAlert} label={t('staff.invite.notSent')} />
  ) : (
    <Badge tone="warning" icon={Clock} label={t('staff.invite.pending')} />
  );
}
