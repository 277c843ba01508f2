import { View } from 'react-native';
import { useDateFormats } from '../../i18n/useDateFormats';
import { useTheme } from '../../themes/ThemeProvider';
import { WEEKDAYS } from '../../utils/dates';
import { toggleItem } from '../../utils/selection';
import { Chip } from '../buttons/Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';

interface WeekdaysFieldProps extends FieldProps {
  value: number[];
  onChange: (weekdays: number[]) => void;
  isSingleChoice?: boolean;
}

export function WeekdaysField({
  value,
  onChange,
  isSingleChoice,
  ...fieldProps
}: WeekdaysFieldProps) {
  const { tw } = useTheme();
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
      <View style={tw`flex-row flex-wrap gap-1`}>
        {WEEKDAYS.map(weekday => (
          <Chip
            key={weekday}
            role={isSingleChoice ? 'radio' : 'checkbox'}
            aria-label={formatWeekday(weekday)}
            label={formatWeekday(weekday, 'short')}
            isSelected={value.includes(weekday)}
            isDisabled={fieldProps.isDisabled}
            onPress={() => toggleWeekday(weekday)}
            style={tw`min-w-11.5 px-1.5`}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
