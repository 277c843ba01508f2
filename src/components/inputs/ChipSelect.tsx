import type { LucideIcon } from 'lucide-react-native';
import { ScrollView, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Chip } from '../buttons/Chip';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
}

interface ChipSelectProps<Value> {
  options: ChipOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  /** Wraps onto further lines. By default the row scrolls under the screen's padding. */
  isWrapping?: boolean;
}

export function ChipSelect<Value extends string | number>({
  options,
  value,
  onChange,
  isWrapping,
}: ChipSelectProps<Value>) {
  const { tw } = useTheme();
  const chips = (
    <View
      role="radiogroup"
      style={tw.style('flex-row gap-2', isWrapping && 'flex-wrap')}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={optionValue}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          {...chipProps}
        />
      ))}
    </View>
  );
  if (isWrapping) {
    return chips;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={tw`-mx-5 shrink-0 grow-0`}
      contentContainerStyle={tw`px-5`}
    >
      {chips}
    </ScrollView>
  );
}
