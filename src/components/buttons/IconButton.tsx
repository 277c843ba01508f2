import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Icon } from '../images/Icon';
import { AppPressable } from './AppPressable';

const VARIANTS = {
  plain: { surface: '', color: 'text' },
  tinted: { surface: 'bg-primarySurface', color: 'primaryText' },
  filled: { surface: 'bg-primary', color: 'onPrimary' },
} as const;

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
}: IconButtonProps) {
  const { tw } = useTheme();
  const { surface, color } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style(
        'h-11 w-11 items-center justify-center rounded-full',
        surface,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon icon={icon} size={variant === 'plain' ? 24 : 21} color={color} />
    </AppPressable>
  );
}
