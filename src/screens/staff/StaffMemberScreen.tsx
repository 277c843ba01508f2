import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InlineButton } from '../../components/buttons/InlineButton';
import { Banner } from '../../components/feedback/Banner';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { PersonHeader } from '../../components/headers/PersonHeader';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import {
  useListStaffMembersQuery,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';
import type { RootScreenProps } from '../../types/navigation/root-params';
import { StackScreen } from '../common/StackScreen';
import { RenameStaffMemberSheet } from './RenameStaffMemberSheet';
import { RoleSection } from './RoleSection';
import { StaffAccessButton } from './StaffAccessButton';
import { StaffInviteCard } from './StaffInviteCard';
import { getStaffStatus, isOnlyAdmin } from './staff-status';

export function StaffMemberScreen({ route }: RootScreenProps<'StaffMember'>) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const query = useListStaffMembersQuery();
  const [isRenaming, setIsRenaming] = useState(false);
  const staffMember = query.data?.items.find(
    ({ id }) => id === route.params.staffMemberId,
  );

  return (
    <StackScreen
      onRefresh={query.refetch}
      headerAction={
        <InlineButton
          label={t('common.edit')}
          accessibilityLabel={t('staff.rename.title')}
          isDisabled={isReadOnly || !staffMember}
          onPress={() => setIsRenaming(true)}
        />
      }
    >
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={4} />}>
        {({ items }) =>
          staffMember ? (
            <StaffMemberDetails
              staffMember={staffMember}
              isRequiredAdmin={isOnlyAdmin(staffMember, items)}
            />
          ) : (
            <EmptyState
              icon={UserX}
              tone="neutral"
              title={t('common.errors.not_found')}
            />
          )
        }
      </QueryBoundary>
      {isRenaming && staffMember && (
        <RenameStaffMemberSheet
          staffMember={staffMember}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </StackScreen>
  );
}

interface StaffMemberDetailsProps {
  staffMember: StaffMemberSchema;
  isRequiredAdmin: boolean;
}

function StaffMemberDetails({
  staffMember,
  isRequiredAdmin,
}: StaffMemberDetailsProps) {
  const { t } = useTranslation();
  const isReadOnly = useIsReadOnly();
  const status = getStaffStatus(staffMember);
  return (
    <>
      <PersonHeader
        isLarge
        name={staffMember.name}
        subtitle={staffMember.email ?? undefined}
      />
      {status === 'invited' && <StaffInviteCard staffMember={staffMember} />}
      {status === 'deactivated' && (
        <Banner
          tone="neutral"
          icon={UserX}
          message={t('staff.deactivation.notice')}
        />
      )}
      <RoleSection
        staffMember={staffMember}
        isDisabled={isReadOnly || isRequiredAdmin}
      />
      {isRequiredAdmin ? (
        <Banner tone="info" icon={ShieldCheck} message={t('staff.onlyAdmin')} />
      ) : (
        <StaffAccessButton staffMember={staffMember} />
      )}
    </>
  );
}
