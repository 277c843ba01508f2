import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/feedback/Badge';
import type { ScheduleRequestStatus } from '../../redux/api/generated-api';

const STYLE_BY_STATUS = {
  pending: { tone: 'warning', icon: Clock },
  approved: { tone: 'primary', icon: Check },
  declined: { tone: 'danger', icon: X },
  withdrawn: { tone: 'neutral', icon: Undo2 },
} as const;

export function RequestStatusBadge({
  status,
}: {
  status: ScheduleRequestStatus;
}) {
  const { t } = useTranslation();
  return (
    <Badge
      label={t(`schedule.status.${status}`)}
      {...STYLE_BY_STATUS[status]}
    />
  );
}
