import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import type { StudentScheduleSchema } from '../../redux/api/generated-api';
import { useListStudentSchedulesQuery } from '../../redux/api/scheduling-api';
import { StackScreen } from '../common/StackScreen';
import { useMessageCenterAction } from './useMessageCenterAction';

interface StudentScheduleBoundaryProps {
  title: string;
  studentId: string;
  /** Renders the whole screen for a student who has sessions. */
  children: (schedule: StudentScheduleSchema) => ReactNode;
}

export function StudentScheduleBoundary({
  title,
  studentId,
  children,
}: StudentScheduleBoundaryProps) {
  const { t } = useTranslation();
  const schedulesQuery = useListStudentSchedulesQuery();
  const messageCenterAction = useMessageCenterAction();
  const schedule = schedulesQuery.currentData?.items.find(
    ({ student }) => student.id === studentId,
  );
  if (schedule?.enrollments.length) {
    return children(schedule);
  }
  return (
    <StackScreen title={title}>
      <QueryBoundary
        query={schedulesQuery}
        skeleton={<ListSkeleton isGrouped rowCount={4} />}
      >
        {() => (
          <EmptyState
            icon={CalendarDays}
            title={t('schedule.family.emptyTitle')}
            description={t('schedule.family.emptyDescription')}
            action={messageCenterAction}
          />
        )}
      </QueryBoundary>
    </StackScreen>
  );
}
