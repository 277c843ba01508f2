import UserCog from 'lucide-react-native/icons/user-cog';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { ConfirmSheet } from '../../components/modals/ConfirmSheet';
import { useMembership } from '../../hooks/useMembership';
import {
  useUpdateStaffMemberMutation,
  type StaffMemberSchema,
  type StaffRole,
} from '../../redux/api/generated-api';
import { getFirstName } from '../../utils/names';
import { RoleSelect } from './RoleSelect';

interface RoleSectionProps {
  staffMember: StaffMemberSchema;
  isDisabled: boolean;
}

export function RoleSection({ staffMember, isDisabled }: RoleSectionProps) {
  const { t } = useTranslation();
  const isCurrentUser = useMembership().id === staffMember.id;
  const [updateStaffMember] = useUpdateStaffMemberMutation();
  const [selectedRole, setSelectedRole] = useState<StaffRole>();

  async function saveRole(role: StaffRole) {
    await updateStaffMember({
      id: staffMember.id,
      updateStaffMemberBody: { role },
    }).unwrap();
    showToast(t('staff.role.changed'));
  }

  return (
    <>
      <SectionHeader title={t('staff.role.label')} />
      <RoleSelect
        value={staffMember.role}
        isDisabled={isDisabled}
        onChange={setSelectedRole}
      />
      {selectedRole && (
        <ConfirmSheet
          icon={UserCog}
          title={t(
            isCurrentUser
              ? 'staff.role.ownConfirmTitle'
              : 'staff.role.confirmTitle',
            {
              name: getFirstName(staffMember.name),
              role: t(`common.roles.${selectedRole}`),
            },
          )}
          description={t(
            isCurrentUser
              ? 'staff.role.ownConfirmDescription'
              : `staff.role.consequences.${selectedRole}`,
          )}
          confirmLabel={t('staff.role.change')}
          onConfirm={() => saveRole(selectedRole)}
          onClose={() => setSelectedRole(undefined)}
        />
      )}
    </>
  );
}
