import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';

const VARIANTS = {
  primary: {
    surface: 'bg-primary',
    disabledSurface: 'bg-border/70',
    color: 'onPrimary',
  },
  secondary: {
    surface: 'border-controlBorder',
    disabledSurface: 'bg-border/70',
    color: 'text',
  },
  danger: {
    surface: 'border-controlBorder',
    disabledSurface: 'bg-border/70',
    color: 'dangerText',
  },
  destructive: {
    surface: 'bg-dangerText',
    disabledSurface: 'bg-border/70',
    color: 'background',
  },
  text: { surface: '', disabledSurface: '', color: 'primaryText' },
  dangerText: { surface: '', disabledSurface: '', color: 'dangerText' },
} as const;

export interface ButtonSurfaceProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
}

/** The look of a Button without its press handling, for a row that is itself the tap target. */
export function ButtonSurface({
  label,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  isDisabled,
}: ButtonSurfaceProps) {
  const { tw, colors } = useTheme();
  const { surface, disabledSurface } = VARIANTS[variant];
  const color = isDisabled ? 'textSecondary' : VARIANTS[variant].color;
  return (
    <View
      aria-disabled={isDisabled}
      style={tw.style(
        'grow justify-center rounded-full border border-transparent py-1.5',
        isCompact ? 'min-h-target px-3.5' : 'min-h-control px-3',
        isDisabled ? disabledSurface : surface,
      )}
    >
      <View
        style={tw.style(
          'flex-row items-center justify-center gap-2',
          isDisabled && 'opacity-60',
          isBusy && 'opacity-0',
        )}
      >
        {icon && <Icon icon={icon} color={color} />}
        <AppText
          weight="semibold"
          color={color}
          isCentered
          style={tw.style('shrink', isCompact && 'text-[15px]')}
        >
          {label}
        </AppText>
      </View>
      {isBusy && (
        <ActivityIndicator
          aria-hidden
          color={colors[color]}
          style={tw`absolute inset-0`}
        />
      )}
    </View>
  );
}
