import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { AppList } from '../../components/lists/AppList';
import { BottomSheet } from '../../components/modals/BottomSheet';
import {
  useListSlotsQuery,
  type EnrollmentSchema,
  type SlotStudentSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { getFirstName } from '../../utils/names';
import { SeatBadge } from './SeatBadge';
import { SlotRow } from './SlotRow';
import {
  filterByWeekday,
  WeekdayFilter,
  type WeekdayFilterValue,
} from './WeekdayFilter';
import { useEnrollAction } from './useEnrollAction';

interface EnrollInSlotSheetProps {
  student: SlotStudentSchema;
  enrollments: EnrollmentSchema[];
  onAddSlot: () => void;
  onClose: () => void;
}

/** Picks a slot for student. */
export function EnrollInSlotSheet({
  student,
  enrollments,
  onAddSlot,
  onClose,
}: EnrollInSlotSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const slotsQuery = useListSlotsQuery();
  const [weekday, setWeekday] = useState<WeekdayFilterValue>('all');
  const { requestEnrollment, isEnrolling, overfillSheet } =
    useEnrollAction(onClose);
  const slots = (slotsQuery.currentData?.items ?? []).filter(
    slot =>
      !enrollments.some(
        enrollment =>
          enrollment.slot.id === slot.id && enrollment.endsOn === null,
      ),
  );

  return (
    <BottomSheet
      title={t('schedule.enroll.chooseSlot', {
        name: getFirstName(student.name),
      })}
      isScrollable={false}
      onClose={onClose}
    >
      <View style={tw`px-5 pb-2`}>
        <WeekdayFilter slots={slots} value={weekday} onChange={setWeekday} />
      </View>
      <QueryBoundary isPadded query={slotsQuery} skeleton={<ListSkeleton />}>
        {() => (
          <AppList
            data={filterByWeekday(slots, weekday)}
            keyExtractor={slot => slot.id}
            renderItem={({ item: slot }) => (
              <SlotRow
                slot={slot}
                badge={
                  <SeatBadge availableSeatCount={slot.availableSeatCount} />
                }
                isDisabled={isEnrolling}
                onPress={() => requestEnrollment({ student, slotId: slot.id })}
              />
            )}
            ListEmptyComponent={
              <EmptyState
                isCompact
                icon={CalendarDays}
                title={t('schedule.enroll.noSlotsTitle')}
                description={t('schedule.enroll.noSlotsDescription')}
                action={{ label: t('schedule.slots.add'), onPress: onAddSlot }}
              />
            }
          />
        )}
      </QueryBoundary>
      {overfillSheet}
    </BottomSheet>
  );
}
