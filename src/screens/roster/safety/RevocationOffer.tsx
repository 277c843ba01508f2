import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import type { StudentSchema } from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';
import { InviteBadge } from '../invites/InviteBadge';
import { RevokeButton } from '../invites/RevokeButton';
import { canSignIn } from '../invites/invite-state';

export function RevocationOffer({ student }: { student: StudentSchema }) {
  const { t } = useTranslation();
  const invitedGuardians = student.guardians.filter(
    ({ inviteStatus }) => inviteStatus,
  );
  return (
    <>
      <IllustratedHeading
        isCompact
        icon={ShieldAlert}
        tone="warning"
        title={t('roster.restriction.savedTitle')}
        description={t('roster.restriction.revokeOffer', {
          name: getFirstName(student.name),
        })}
      />
      <ListGroup>
        {invitedGuardians.map(guardian => (
          <ListRow
            key={guardian.id}
            leading={<Avatar name={guardian.name} />}
            title={guardian.name}
            action={
              canSignIn(guardian) ? (
                <RevokeButton guardian={guardian} />
              ) : (
                <InviteBadge state="revoked" />
              )
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
