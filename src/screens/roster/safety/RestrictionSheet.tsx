import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/buttons/Button';
import { showToast } from '../../../components/feedback/toast';
import { IllustratedHeading } from '../../../components/headers/IllustratedHeading';
import { Avatar } from '../../../components/images/Avatar';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { BottomSheet } from '../../../components/modals/BottomSheet';
import {
  useSetPickupRestrictionMutation,
  type StudentSchema,
} from '../../../redux/api/generated-api';
import { getFirstName } from '../../../utils/names';
import { InviteBadge } from '../invites/InviteBadge';
import { RevokeButton } from '../invites/RevokeButton';
import { canSignIn } from '../invites/invite-state';
import { SafetyNoteSheet } from './SafetyNoteSheet';

interface RestrictionSheetProps {
  student: StudentSchema;
  onClose: () => void;
}

function RevocationOfferSheet({ student, onClose }: RestrictionSheetProps) {
  const { t } = useTranslation();
  const title = t('roster.restriction.savedTitle');
  const invitedGuardians = student.guardians.filter(
    ({ inviteStatus }) => inviteStatus,
  );
  return (
    <BottomSheet
      title={title}
      isTitleHidden
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <IllustratedHeading
        isCompact
        icon={ShieldAlert}
        tone="warning"
        title={title}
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
    </BottomSheet>
  );
}

/** Edits the pickup restriction, and then offers to revoke the guardians who have access. */
export function RestrictionSheet({ student, onClose }: RestrictionSheetProps) {
  const { t } = useTranslation();
  const [isOfferingRevocation, setIsOfferingRevocation] = useState(false);
  const [setPickupRestriction] = useSetPickupRestrictionMutation();

  async function saveRestriction(pickupRestriction: string) {
    const { guardians } = await setPickupRestriction({
      id: student.id,
      pickupRestrictionBody: { pickupRestriction },
    }).unwrap();
    if (pickupRestriction && guardians.some(canSignIn)) {
      setIsOfferingRevocation(true);
      return;
    }
    onClose();
    showToast(t('roster.saved'));
  }

  return (
    <SafetyNoteSheet
      title={t('roster.restriction.title')}
      placeholder={t('roster.restriction.placeholder')}
      hint={t('roster.restriction.hint')}
      initialNote={student.pickupRestriction}
      onSave={saveRestriction}
      onClose={onClose}
    >
      {isOfferingRevocation && (
        <RevocationOfferSheet student={student} onClose={onClose} />
      )}
    </SafetyNoteSheet>
  );
}
