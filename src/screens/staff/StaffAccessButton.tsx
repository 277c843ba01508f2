import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/toast';
import { ConfirmButton } from '../../components/modals/ConfirmButton';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import {
  useDeactivateStaffMemberMutation,
  useReactivateStaffMemberMutation,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';

interface StaffAccessButtonProps {
  staffMember: StaffMemberSchema;
}

export function StaffAccessButton({ staffMember }: StaffAccessButtonProps) {
  return staffMember.active ? (
    <DeactivateButton staffMember={staffMember} />
  ) : (
    <ReactivateButton staffMember={staffMember} />
  );
}

/** Stays enabled in read-only mode, because revoking access always works. */
function DeactivateButton({ staffMember }: StaffAccessButtonProps) {
  const { t } = useTranslation();
  const isCurrentUser = useMembership().id === staffMember.id;
  const [deactivateStaffMember] = useDeactivateStaffMemberMutation();
  const name = getFirstName(staffMember.name);
  const otherTarget = staffMember.hasAcceptedInvite ? 'member' : 'invite';
  const target = isCurrentUser ? 'self' : otherTarget;
  const label = t(`staff.deactivation.${target}.label`);

  async function handleConfirm() {
    await deactivateStaffMember({ id: staffMember.id }).unwrap();
    showToast(t('staff.deactivation.done', { name }));
  }

  return (
    <ConfirmButton
      variant="danger"
      label={label}
      sheet={{
        icon: UserX,
        title: t(`staff.deactivation.${target}.title`, { name }),
        description: t(`staff.deactivation.${target}.description`),
        confirmLabel: label,
      }}
      onConfirm={handleConfirm}
    />
  );
}

function ReactivateButton({ staffMember }: StaffAccessButtonProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const [reactivateStaffMember] = useReactivateStaffMemberMutation();
  const [handlePress, isBusy] = useAsyncAction(async () => {
    await reactivateStaffMember({ id: staffMember.id }).unwrap();
    showToast(
      t('staff.reactivation.done', { name: getFirstName(staffMember.name) }),
    );
  });
  return (
    <Button
      label={t(
        staffMember.hasAcceptedInvite
          ? 'staff.reactivation.label'
          : 'staff.reactivation.inviteAgain',
      )}
      isBusy={isBusy}
      isDisabled={isReadOnly}
      onPress={handlePress}
    />
  );
}
