import Calendar from 'lucide-react-native/icons/calendar';
import { useDateFormats } from '../../i18n/useDateFormats';
import { BottomSheet } from '../modals/BottomSheet';
import type { FieldProps } from './FieldFrame';
import { MonthCalendar, type MonthCalendarProps } from './MonthCalendar';
import { PickerField } from './PickerField';

interface DateFieldProps extends FieldProps, MonthCalendarProps {
  /** Replaces the formatted date, as in "Every week from January 19". */
  valueText?: string;
}

export function DateField({
  value,
  onChange,
  today,
  minDate,
  maxDate,
  valueText,
  ...fieldProps
}: DateFieldProps) {
  const { formatDateFrom } = useDateFormats();
  return (
    <PickerField
      {...fieldProps}
      icon={Calendar}
      valueText={
        valueText ??
        (value ? formatDateFrom(value, today, 'weekdayLong') : undefined)
      }
      renderSheet={closeSheet => (
        <BottomSheet title={fieldProps.label} onClose={closeSheet}>
          <MonthCalendar
            value={value}
            today={today}
            minDate={minDate}
            maxDate={maxDate}
            onChange={date => {
              onChange(date);
              closeSheet();
            }}
          />
        </BottomSheet>
      )}
    />
  );
}
