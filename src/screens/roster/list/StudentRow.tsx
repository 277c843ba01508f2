import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components/feedback/Badge';
import { Avatar } from '../../../components/images/Avatar';
import { ListRow } from '../../../components/lists/ListRow';
import { Caption } from '../../../components/text/Caption';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { joinDetails } from '../../../utils/details';
import { joinNames } from '../families';
import { InviteBadge } from '../invites/InviteBadge';
import { getFamilyInviteState } from './student-filters';

export function StudentRow({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const details = [
    student.grade && t('common.grade', { grade: student.grade }),
    joinNames(student.guardians) || t('roster.list.noGuardians'),
  ];

  function renderBadge() {
    if (!student.active) {
      return <Badge label={t('roster.status.inactive')} />;
    }
    const state = getFamilyInviteState(student);
    return state && state !== 'accepted' ? <InviteBadge state={state} /> : null;
  }

  return (
    <ListRow
      hasChevron
      leading={<Avatar name={student.name} />}
      title={student.name}
      subtitle={<Caption numberOfLines={1}>{joinDetails(...details)}</Caption>}
      badge={renderBadge()}
      onPress={() =>
        navigation.navigate('StudentDetail', { studentId: student.id })
      }
    />
  );
}
