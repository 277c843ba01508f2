import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { ChipSelect } from '../../components/inputs/ChipSelect';
import { useListClosuresQuery } from '../../redux/api/generated-api';
import { useListStudentSchedulesQuery } from '../../redux/api/scheduling-api';
import { getFirstName } from '../../utils/names';
import { ClosureNotice } from '../closures/ClosureNotice';
import { TabScreen } from '../common/TabScreen';
import { FamilyRequests, useFamilyRequestsQuery } from './FamilyRequests';
import { ScheduleSkeleton } from './ScheduleSkeleton';
import { StudentSchedule } from './StudentSchedule';
import { UpcomingClosures } from './UpcomingClosures';

export function ScheduleScreen() {
  const { t } = useTranslation();
  const schedulesQuery = useListStudentSchedulesQuery();
  const requestsQuery = useFamilyRequestsQuery();
  const closuresQuery = useListClosuresQuery();
  const [selectedStudentId, setSelectedStudentId] = useState<string>();
  const schedules = schedulesQuery.currentData?.items ?? [];
  const schedule =
    schedules.find(({ student }) => student.id === selectedStudentId) ??
    schedules[0];

  function refetchQueries() {
    return Promise.all([
      schedulesQuery.refetch(),
      requestsQuery.refetch(),
      closuresQuery.refetch(),
    ]);
  }

  function renderSchedule() {
    if (!schedule) {
      return (
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.family.emptyTitle')}
          description={t('schedule.family.emptyDescription')}
        />
      );
    }
    return (
      <>
        <ClosureNotice />
        <StudentSchedule schedule={schedule} />
        <FamilyRequests />
        <UpcomingClosures />
      </>
    );
  }

  return (
    <TabScreen
      title={t('common.tabs.schedule')}
      pinnedContent={
        schedules.length > 1 && (
          <ChipSelect
            options={schedules.map(({ student }) => ({
              value: student.id,
              label: getFirstName(student.name),
            }))}
            value={schedule?.student.id ?? null}
            onChange={setSelectedStudentId}
          />
        )
      }
      onRefresh={refetchQueries}
    >
      <QueryBoundary query={schedulesQuery} skeleton={<ScheduleSkeleton />}>
        {renderSchedule}
      </QueryBoundary>
    </TabScreen>
  );
}
