import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListSkeleton } from '../../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { SectionHeader } from '../../../components/headers/SectionHeader';
import { Avatar } from '../../../components/images/Avatar';
import { Icon } from '../../../components/images/Icon';
import { WeekdaysField } from '../../../components/inputs/WeekdaysField';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import {
  useListStaffMembersQuery,
  type AvailabilitySchema,
  type StaffMemberSchema,
} from '../../../redux/api/generated-api';
import { useListAvailabilityQuery } from '../../../redux/api/team-api';
import { getWeekday } from '../../../utils/dates';
import { StackScreen } from '../../common/StackScreen';
import { useAvailabilityText } from './useAvailabilityText';

export function TeamAvailabilityScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const { formatWeekday } = useFormats();
  const describeAvailability = useAvailabilityText();
  const staffQuery = useListStaffMembersQuery();
  const availabilityQuery = useListAvailabilityQuery();
  const [weekday, setWeekday] = useState(getWeekday(today));
  const skeleton = <ListSkeleton isGrouped rowCount={4} />;

  function renderStaffMember(
    { id, name }: StaffMemberSchema,
    availabilities: AvailabilitySchema[],
  ) {
    const isAvailable = availabilities.some(
      range => range.staffId === id && range.weekday === weekday,
    );
    return (
      <ListRow
        key={id}
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={describeAvailability(availabilities, id, weekday)}
        trailing={
          isAvailable && <Icon icon={CircleCheck} color="primaryText" />
        }
      />
    );
  }

  return (
    <StackScreen
      title={t('team.availability.teamTitle')}
      onRefresh={availabilityQuery.refetch}
    >
      <WeekdaysField
        isSingleChoice
        isLabelHidden
        label={t('team.availability.weekdays')}
        value={[weekday]}
        onChange={([nextWeekday = weekday]) => setWeekday(nextWeekday)}
      />
      <SectionHeader title={formatWeekday(weekday, 'plural')} />
      <QueryBoundary query={staffQuery} skeleton={skeleton}>
        {({ items: staffMembers }) => (
          <QueryBoundary query={availabilityQuery} skeleton={skeleton}>
            {({ items: availabilities }) => (
              <ListGroup>
                {staffMembers
                  .filter(staffMember => staffMember.active)
                  .map(staffMember =>
                    renderStaffMember(staffMember, availabilities),
                  )}
              </ListGroup>
            )}
          </QueryBoundary>
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
