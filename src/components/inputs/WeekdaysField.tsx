import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { useWindowSize } from '../../themes/useWindowSize';
import { WEEKDAYS } from '../../utils/dates';
import { toggleItem } from '../../utils/selection';
import { Chip } from '../buttons/Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface WeekdaysFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  isSingleChoice?: boolean;
}

/** One row of seven chips, or rows of four on a narrow screen. */
export function WeekdaysField({
  value,
  onChange,
  isSingleChoice,
  ...fieldProps
}: WeekdaysFieldProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const { formatWeekday } = useDateFormats();

  function toggleWeekday(weekday: number) {
    if (isSingleChoice) {
      onChange([weekday]);
      return;
    }
    onChange(toggleItem(value, weekday));
  }

  return (
    <FieldFrame {...fieldProps}>
      <View
        style={tw.style(
          'flex-row',
          isNarrow ? 'flex-wrap gap-1.5' : 'justify-between',
        )}
      >
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            aria-label={formatWeekday(weekday)}
            label={formatWeekday(weekday, 'short')}
            isSelected={value.includes(weekday)}
            isDisabled={fieldProps.isDisabled}
            onPress={() => toggleWeekday(weekday)}
            style={tw.style('px-1', isNarrow ? 'min-w-[23.3%]' : 'w-[13.4%]')}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
