import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListSkeleton } from '../../components/feedback/ListSkeleton';
import { QueryBoundary } from '../../components/feedback/QueryBoundary';
import { AppList } from '../../components/lists/AppList';
import { BottomSheet } from '../../components/modals/BottomSheet';
import {
  useListSlotsQuery,
  type SlotSeatsSchema,
} from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import {
  filterByWeekday,
  WeekdayFilter,
  type WeekdayFilterValue,
} from './WeekdayFilter';

interface SlotListSheetProps {
  title: string;
  excludedSlotIds?: string[];
  renderSlot: (slot: SlotSeatsSchema) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
  /** A sheet that opens over this one. */
  children: ReactNode;
}

/** Lists the center's slots for an admin to choose from, and offers to add one. */
export function SlotListSheet({
  title,
  excludedSlotIds = [],
  renderSlot,
  footer,
  onClose,
  children,
}: SlotListSheetProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const slotsQuery = useListSlotsQuery();
  const [weekday, setWeekday] = useState<WeekdayFilterValue>('all');
  const slots = (slotsQuery.currentData?.items ?? []).filter(
    ({ id }) => !excludedSlotIds.includes(id),
  );

  const addAction = {
    icon: Plus,
    label: t('schedule.slotForm.addTitle'),
    onPress() {
      onClose();
      navigation.navigate('AddSlot');
    },
  };

  return (
    <BottomSheet
      title={title}
      isScrollable={false}
      footer={footer}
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
            renderItem={({ item }) => renderSlot(item)}
            ListFooterComponent={
              slots.length > 0 ? <Button variant="text" {...addAction} /> : null
            }
            ListEmptyComponent={
              <EmptyState
                isCompact
                icon={CalendarDays}
                title={t('schedule.enroll.noSlotsTitle')}
                description={t('schedule.enroll.noSlotsDescription')}
                action={addAction}
              />
            }
          />
        )}
      </QueryBoundary>
      {children}
    </BottomSheet>
  );
}
