import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { Avatar } from '../../../components/images/Avatar';
import { IconCircle } from '../../../components/images/IconCircle';
import type { ShiftSummarySchema } from '../../../redux/api/generated-api';

export function ShiftAvatar({ shift }: { shift: ShiftSummarySchema }) {
  return shift.staffName ? (
    <Avatar name={shift.staffName} size={40} />
  ) : (
    <IconCircle icon={UserRoundPlus} tone="warning" />
  );
}
