import { View } from 'react-native';
import { AppPressable } from '../../../components/buttons/AppPressable';
import { AppText } from '../../../components/text/AppText';
import { useFormats } from '../../../hooks/useFormats';
import { useToday } from '../../../hooks/useToday';
import type { ShiftSchema } from '../../../redux/api/generated-api';
import { useTheme } from '../../../themes/ThemeProvider';
import type { ColorName } from '../../../themes/colors';
import { useWindowSize } from '../../../themes/useWindowSize';
import { getWeekday } from '../../../utils/dates';
import { listWeekDates } from './shift-weeks';

const MAX_DOT_COUNT = 4;

function getDotColor(shift: ShiftSchema): ColorName {
  if (shift.status === 'cover_open') {
    return 'warningText';
  }
  return shift.conflicts.length > 0 ? 'dangerText' : 'primary';
}

interface WeekStripProps {
  weekStart: string;
  shifts: ShiftSchema[];
  /** The selected date. Undefined selects the whole week. */
  value: string | undefined;
  onChange: (date: string | undefined) => void;
}

/** The days of a week, with a dot for each shift. A second tap clears the selection. */
export function WeekStrip({
  weekStart,
  shifts,
  value,
  onChange,
}: WeekStripProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const today = useToday();
  const { formatDate, formatWeekday, getLocalDate } = useFormats();

  function renderDay(date: string) {
    const isSelected = date === value;
    const dayShifts = shifts.filter(
      ({ start }) => getLocalDate(start) === date,
    );
    return (
      <AppPressable
        key={date}
        role="checkbox"
        aria-label={formatDate(date, 'weekdayLong')}
        aria-checked={isSelected}
        onPress={() => onChange(isSelected ? undefined : date)}
        style={tw`flex-1 items-center gap-1 rounded-field`}
      >
        <AppText
          variant="footnote"
          weight="semibold"
          color="textSecondary"
          maxFontSizeMultiplier={1.4}
          style={tw`uppercase`}
        >
          {formatWeekday(getWeekday(date), 'short')}
        </AppText>
        <View
          style={tw.style(
            'h-9 w-9 items-center justify-center rounded-full',
            date === today && 'bg-primarySurface',
            isSelected && 'bg-text',
          )}
        >
          <AppText
            weight="semibold"
            color={isSelected ? 'background' : 'text'}
            maxFontSizeMultiplier={1.4}
          >
            {formatDate(date, 'day')}
          </AppText>
        </View>
        <View style={tw`h-1.5 flex-row gap-0.5`}>
          {dayShifts.slice(0, MAX_DOT_COUNT).map(shift => (
            <View
              key={shift.id}
              style={tw`w-1.5 rounded-full bg-${getDotColor(shift)}`}
            />
          ))}
        </View>
      </AppPressable>
    );
  }

  return (
    <View style={tw.style('flex-row', isNarrow && '-mx-3.5')}>
      {listWeekDates(weekStart).map(renderDay)}
    </View>
  );
}
