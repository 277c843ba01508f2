import Link from 'lucide-react-native/icons/link';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ConfirmSheet } from '../../../components/modals/ConfirmSheet';
import { Caption } from '../../../components/text/Caption';
import { useFormats } from '../../../hooks/useFormats';
import type { GuardianSchema } from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';
import { joinNames, listGuardianStudents } from '../families';
import { InviteBadge } from '../invites/InviteBadge';
import { getInviteState } from '../invites/invite-state';
import { useStudents } from '../useStudents';
import type { Confirmation } from './useConfirmation';

interface LinkGuardiansSheetProps extends Confirmation<GuardianSchema[]> {
  studentName: string;
}

export function LinkGuardiansSheet({
  subject: guardians,
  studentName,
  onConfirm,
  onClose,
}: LinkGuardiansSheetProps) {
  const { t } = useTranslation();
  const { formatPhone } = useFormats();
  const students = useStudents();
  return (
    <ConfirmSheet
      icon={Link}
      title={t('roster.link.title', { count: guardians.length })}
      description={t('roster.link.description', {
        name: getFirstName(studentName),
      })}
      confirmLabel={t('roster.link.confirm')}
      cancelLabel={t('roster.link.cancel')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <ListGroup>
        {guardians.map(guardian => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.name} />}
            title={guardian.name}
            badge={<InviteBadge state={getInviteState(guardian)} />}
            subtitle={
              <>
                <Caption>{formatPhone(guardian.phone)}</Caption>
                <Caption>
                  {t('roster.guardian.parentOf', {
                    names: joinNames(
                      listGuardianStudents(students, guardian.id),
                    ),
                  })}
                </Caption>
              </>
            }
          />
        ))}
      </ListGroup>
    </ConfirmSheet>
  );
}
