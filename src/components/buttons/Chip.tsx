import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';
import { AppPressable, type AppPressableProps } from './AppPressable';

interface ChipProps extends Pick<AppPressableProps, 'aria-label' | 'style'> {
  label: string;
  onPress: () => void;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function Chip({
  label,
  role = 'button',
  icon,
  isSelected = false,
  isDisabled,
  style,
  ...pressableProps
}: ChipProps) {
  const { tw } = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <AppPressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      style={[
        tw.style(
          'min-h-target min-w-target flex-row items-center justify-center gap-1.5 rounded-full px-3.5',
          isSelected ? 'bg-text' : 'bg-input',
          isDisabled && 'opacity-40',
        ),
        style,
      ]}
      {...pressableProps}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </AppPressable>
  );
}
