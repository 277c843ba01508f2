import { useDateFormats } from '../../i18n/useDateFormats';
import { TimeSheet } from '../modals/TimeSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '16:00';

interface TimeFieldProps extends FieldProps {
  /** HH:mm */
  value: string | null;
  onChange: (time: string) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const { formatLocalTime } = useDateFormats();
  return (
    <PickerField
      {...fieldProps}
      valueText={value ? formatLocalTime(value) : undefined}
      renderSheet={closeSheet => (
        <TimeSheet
          title={fieldProps.label}
          initialTime={value || DEFAULT_TIME}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
