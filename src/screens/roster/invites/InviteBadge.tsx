import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { Badge, type BadgeProps } from '../../../components/feedback/Badge';
import type { InviteState } from './invite-state';

const STYLE_BY_STATE: Record<InviteState, Omit<BadgeProps, 'label'>> = {
  notInvited: { tone: 'neutral' },
  pending: { tone: 'warning', icon: Clock },
  accepted: { tone: 'primary', icon: Check },
  revoked: { tone: 'danger', icon: Ban },
};

export function InviteBadge({ state }: { state: InviteState }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`roster.status.${state}`)} {...STYLE_BY_STATE[state]} />
  );
}
