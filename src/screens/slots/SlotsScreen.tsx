import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/buttons/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useMembership } from '../../hooks/useMembership';
import { useListSlotsQuery } from '../../redux/api/generated-api';
import { WEEKDAYS } from '../../utils/dates';
import { StackScreen } from '../common/StackScreen';
import {
  filterByWeekday,
  WeekdayFilter,
  type WeekdayFilterValue,
} from './WeekdayFilter';
import { WeekdaySlots } from './WeekdaySlots';

export function SlotsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useMembership().role === 'admin';
  const isReadOnly = useIsReadOnly();
  const slotsQuery = useListSlotsQuery();
  const [selectedWeekday, setSelectedWeekday] =
    useState<WeekdayFilterValue>('all');
  const slots = slotsQuery.currentData?.items ?? [];
  const visibleSlots = filterByWeekday(slots, selectedWeekday);

  const addAction = {
    icon: Plus,
    label: t('schedule.slots.add'),
    isDisabled: isReadOnly,
    onPress: () => navigation.navigate('AddSlot'),
  };

  function renderWeek() {
    if (slots.length === 0) {
      return (
        <EmptyState
          icon={CalendarDays}
          title={t('schedule.slots.emptyTitle')}
          description={t(
            isAdmin
              ? 'schedule.slots.emptyForAdmin'
              : 'schedule.slots.emptyForDesk',
          )}
          action={isAdmin ? addAction : undefined}
        />
      );
    }
    return WEEKDAYS.map(weekday => (
      <WeekdaySlots
        key={weekday}
        weekday={weekday}
        slots={visibleSlots.filter(slot => slot.weekday === weekday)}
      />
    ));
  }

  return (
    <StackScreen
      title={t('schedule.slots.title')}
      headerAction={isAdmin && <IconButton variant="tinted" {...addAction} />}
      pinnedContent={
        <WeekdayFilter
          slots={slots}
          value={selectedWeekday}
          onChange={setSelectedWeekday}
        />
      }
      onRefresh={slotsQuery.refetch}
    >
      <QueryBoundary query={slotsQuery} skeleton={<ListSkeleton isGrouped />}>
        {renderWeek}
      </QueryBoundary>
    </StackScreen>
  );
}
