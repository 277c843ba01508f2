import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/headers/SectionHeader';
import { SubjectIcon } from '../../components/images/SubjectIcon';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Caption } from '../../components/text/Caption';
import { useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useToday';
import type { SlotSeatsSchema } from '../../redux/api/generated-api';
import { useTheme } from '../../themes/ThemeProvider';
import { getWeekday } from '../../utils/dates';
import { joinDetails } from '../../utils/details';
import { SeatBar } from './SeatBar';
import { useSlotFormats } from './useSlotFormats';

interface WeekdaySlotsProps {
  weekday: number;
  slots: SlotSeatsSchema[];
}

export function WeekdaySlots({ weekday, slots }: WeekdaySlotsProps) {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useNavigation();
  const { formatWeekday } = useFormats();
  const { formatSlotHours } = useSlotFormats();
  const isToday = weekday === getWeekday(useToday());
  if (slots.length === 0) {
    return null;
  }

  const weekdayName = formatWeekday(weekday);
  return (
    <>
      <SectionHeader
        title={joinDetails(weekdayName, isToday && t('common.today'))}
      />
      <ListGroup>
        {slots.map(slot => (
          <ListRow
            key={slot.id}
            leading={<SubjectIcon subject={slot.subject} />}
            title={formatSlotHours(slot)}
            subtitle={
              slot.availableSeatCount === 0
                ? joinDetails(slot.subject, t('schedule.full'))
                : slot.subject
            }
            trailing={
              <View style={tw`min-w-14 gap-1`}>
                <Caption weight="semibold" color="text" style={tw`text-right`}>
                  {t('schedule.slots.occupancy', {
                    enrolledCount: slot.enrolledCount,
                    capacity: slot.capacity,
                  })}
                </Caption>
                <SeatBar slot={slot} />
              </View>
            }
            onPress={() =>
              navigation.navigate('SlotDetail', { slotId: slot.id })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
