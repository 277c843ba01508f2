import type { LucideIcon } from 'lucide-react-native';
import { OptionSheet, type SheetOption } from '../modals/OptionSheet';
import type { FieldProps } from './FieldFrame';
import { PickerField } from './PickerField';

interface SelectFieldProps<Value> extends FieldProps {
  options: SheetOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  icon?: LucideIcon;
}

export function SelectField<Value extends string | number>({
  options,
  value,
  onChange,
  ...fieldProps
}: SelectFieldProps<Value>) {
  return (
    <PickerField
      {...fieldProps}
      valueText={options.find(option => option.value === value)?.label}
      renderSheet={closeSheet => (
        <OptionSheet
          title={fieldProps.label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={closeSheet}
        />
      )}
    />
  );
}
