import { useTheme } from '../../themes/ThemeProvider';
import type { ColorName } from '../../themes/colors';
import { AppText } from '../text/AppText';
import { AppPressable } from './AppPressable';

export interface InlineAction {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface InlineButtonProps extends InlineAction {
  color?: ColorName;
  /** Uses a footnote's text size, with an underline that marks it as an action. */
  isFootnote?: boolean;
}

/** A text action at the end of a header, banner or toast. */
export function InlineButton({
  label,
  onPress,
  accessibilityLabel,
  isDisabled,
  color = 'primaryText',
  isFootnote,
}: InlineButtonProps) {
  const { tw } = useTheme();
  return (
    <AppPressable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style(
        '-mx-2 min-h-target min-w-target items-center justify-center rounded-field px-2',
        isDisabled && 'opacity-50',
      )}
    >
      <AppText
        variant={isFootnote ? 'footnote' : 'body'}
        weight="semibold"
        color={isDisabled ? 'textSecondary' : color}
        style={tw.style(isFootnote ? 'underline' : 'text-[15px]')}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}
