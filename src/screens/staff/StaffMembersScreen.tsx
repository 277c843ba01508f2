import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { Avatar } from '../../components/images/Avatar';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import {
  useListStaffMembersQuery,
  type StaffMemberSchema,
} from '../../redux/api/generated-api';
import { StackScreen } from '../common/StackScreen';
import { StaffInviteBadge } from './StaffInviteBadge';
import { getStaffStatus, STAFF_STATUSES } from './staff-status';

export function StaffMembersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const query = useListStaffMembersQuery();

  return (
    <StackScreen
      title={t('staff.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon={UserPlus}
          label={t('staff.invite.title')}
          isDisabled={isReadOnly}
          onPress={() => navigation.navigate('InviteStaffMember')}
        />
      }
    >
      <QueryBoundary
        query={query}
        skeleton={<ListSkeleton isGrouped rowCount={4} />}
      >
        {({ items }) => (
          <>
            {STAFF_STATUSES.map(status => (
              <StaffSection
                key={status}
                title={t(`staff.sections.${status}`)}
                staffMembers={items.filter(
                  staffMember => getStaffStatus(staffMember) === status,
                )}
              />
            ))}
            {items.length === 1 && (
              <EmptyState
                icon={Users}
                title={t('staff.empty.title')}
                description={t('staff.empty.description')}
              />
            )}
          </>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}

interface StaffSectionProps {
  title: string;
  staffMembers: StaffMemberSchema[];
}

function StaffSection({ title, staffMembers }: StaffSectionProps) {
  if (staffMembers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {staffMembers.map(staffMember => (
          <StaffMemberRow key={staffMember.id} staffMember={staffMember} />
        ))}
      </ListGroup>
    </>
  );
}

function StaffMemberRow({ staffMember }: { staffMember: StaffMemberSchema }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCurrentUser = useMembership().id === staffMember.id;
  const isInvited = getStaffStatus(staffMember) === 'invited';
  const role = t(`common.roles.${staffMember.role}`);
  return (
    <ListRow
      hasChevron={!isInvited}
      leading={<Avatar name={staffMember.name} />}
      title={staffMember.name}
      subtitle={isCurrentUser ? t('staff.ownRole', { role }) : role}
      badge={isInvited && <StaffInviteBadge staffMember={staffMember} />}
      onPress={() =>
        navigation.navigate('StaffMember', { staffMemberId: staffMember.id })
      }
    />
  );
}
