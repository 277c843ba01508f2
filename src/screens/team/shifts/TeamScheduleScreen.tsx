import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../components/buttons/IconButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { ChipSelect } from '../../../components/inputs/ChipSelect';
import { useIsReadOnly } from '../../../hooks/useIsReadOnly';
import { useToday } from '../../../hooks/useToday';
import type { ShiftListSchema } from '../../../redux/api/generated-api';
import {
  useListShiftsQuery,
  useListTimeOffQuery,
} from '../../../redux/api/team-api';
import { StackScreen } from '../../common/StackScreen';
import { SectionsSkeleton } from '../SectionsSkeleton';
import { filterApprovedTimeOff } from '../time-off/time-off-filters';
import { useActiveStaff } from '../useActiveStaff';
import { ScheduleDay } from './ScheduleDay';
import { ShiftSheet } from './ShiftSheet';
import { WeekStrip } from './WeekStrip';
import { WeekSwitcher } from './WeekSwitcher';
import { getWeekStart, listWeekDates } from './shift-weeks';

const ALL_STAFF = 'all';

export function TeamScheduleScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const isReadOnly = useIsReadOnly();
  const staffMembers = useActiveStaff();
  const [weekStart, setWeekStart] = useState(getWeekStart(today));
  const [selectedDate, setSelectedDate] = useState<string>();
  const [staffFilter, setStaffFilter] = useState(ALL_STAFF);
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const shiftsQuery = useListShiftsQuery({ startsOn: weekStart });
  const timeOffList = useListTimeOffQuery().currentData?.items ?? [];

  const matchesFilter = ({ staffId }: { staffId: string | null }) =>
    staffFilter === ALL_STAFF || staffId === staffFilter;
  const shifts = shiftsQuery.currentData?.items.filter(matchesFilter);
  const selectedShift = shifts?.find(shift => shift.id === selectedShiftId);
  const addAction = {
    icon: Plus,
    label: t('team.shiftForm.addTitle'),
    isDisabled: isReadOnly,
    onPress: () =>
      openForm(selectedDate ?? (weekStart > today ? weekStart : today)),
  };

  function openForm(date: string) {
    const staffId = staffFilter === ALL_STAFF ? undefined : staffFilter;
    navigation.navigate('ShiftForm', { date, staffId });
  }

  function changeWeek(nextWeekStart: string) {
    setWeekStart(nextWeekStart);
    setSelectedDate(undefined);
  }

  function renderDays({ items: weekShifts }: ShiftListSchema) {
    const weekDates = listWeekDates(weekStart);
    const hasTimeOff = weekDates.some(
      date => filterApprovedTimeOff(timeOffList, date).length > 0,
    );
    if (weekShifts.length === 0 && !hasTimeOff) {
      return (
        <EmptyState
          icon={CalendarRange}
          title={t('team.schedule.emptyTitle')}
          description={t('team.schedule.emptyDescription')}
          action={addAction}
        />
      );
    }
    const dates = selectedDate ? [selectedDate] : weekDates;
    return dates.map(date => (
      <ScheduleDay
        key={date}
        date={date}
        shifts={weekShifts.filter(matchesFilter)}
        timeOffList={timeOffList.filter(matchesFilter)}
        onAdd={() => openForm(date)}
        onSelect={setSelectedShiftId}
      />
    ));
  }

  return (
    <StackScreen
      title={t('team.schedule.title')}
      headerAction={<IconButton variant="tinted" {...addAction} />}
      pinnedContent={
        <WeekSwitcher
          weekStart={weekStart}
          shifts={shifts}
          onChange={changeWeek}
        />
      }
      onRefresh={shiftsQuery.refetch}
    >
      <WeekStrip
        weekStart={weekStart}
        shifts={shifts ?? []}
        value={selectedDate}
        onChange={setSelectedDate}
      />
      {staffMembers.length > 1 && (
        <ChipSelect
          options={[
            { value: ALL_STAFF, label: t('team.schedule.everyone') },
            ...staffMembers.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={staffFilter}
          onChange={setStaffFilter}
        />
      )}
      <QueryBoundary
        query={shiftsQuery}
        skeleton={<SectionsSkeleton rowCounts={[2, 3, 1]} />}
      >
        {renderDays}
      </QueryBoundary>
      {selectedShift && (
        <ShiftSheet
          shift={selectedShift}
          onClose={() => setSelectedShiftId(undefined)}
        />
      )}
    </StackScreen>
  );
}
