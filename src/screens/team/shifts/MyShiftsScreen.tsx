import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryBoundary } from '../../../components/feedback/QueryBoundary';
import { AppList } from '../../../components/lists/AppList';
import { AppText } from '../../../components/text/AppText';
import { Caption } from '../../../components/text/Caption';
import { useMembership } from '../../../hooks/useMembership';
import { useListOwnShiftsQuery } from '../../../redux/api/team-api';
import { useTheme } from '../../../themes/ThemeProvider';
import { StackScreen } from '../../common/StackScreen';
import { SectionsSkeleton } from '../SectionsSkeleton';
import { OwnShiftList } from './OwnShiftList';
import { ShiftSheet } from './ShiftSheet';
import { groupShiftsByWeek, type ShiftWeek } from './shift-weeks';
import { useShiftText } from './useShiftText';

export function MyShiftsScreen() {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { center } = useMembership();
  const { formatTotalHours, formatWeek } = useShiftText();
  const shiftsQuery = useListOwnShiftsQuery();
  const [selectedShiftId, setSelectedShiftId] = useState<string>();
  const selectedShift = shiftsQuery.currentData?.items.find(
    shift => shift.id === selectedShiftId,
  );

  function renderWeek({ weekStart, shifts }: ShiftWeek) {
    return (
      <View style={tw`gap-2`}>
        <View style={tw`flex-row items-center gap-3 pt-1`}>
          <AppText role="heading" variant="heading" style={tw`flex-1`}>
            {formatWeek(weekStart)}
          </AppText>
          <Caption>{formatTotalHours(shifts)}</Caption>
        </View>
        <OwnShiftList shifts={shifts} onSelect={setSelectedShiftId} />
      </View>
    );
  }

  return (
    <StackScreen title={t('team.shifts.title')} isScrollable={false}>
      <QueryBoundary
        isPadded
        query={shiftsQuery}
        skeleton={<SectionsSkeleton rowCounts={[2, 3]} />}
      >
        {({ items: shifts }) => (
          <AppList
            separator="gap"
            data={groupShiftsByWeek(shifts, center.timezone)}
            keyExtractor={week => week.weekStart}
            renderItem={({ item }) => renderWeek(item)}
            onRefresh={shiftsQuery.refetch}
            ListEmptyComponent={
              <EmptyState
                icon={CalendarDays}
                title={t('team.shifts.emptyTitle')}
                description={t('team.shifts.emptyDescription')}
              />
            }
          />
        )}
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
