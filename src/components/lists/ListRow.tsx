import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorName } from '../../themes/colors';
import { useWindowSize } from '../../themes/useWindowSize';
import { AppPressable, type AppPressableProps } from '../buttons/AppPressable';
import { Icon } from '../images/Icon';
import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';

export interface ListRowProps extends Pick<
  AppPressableProps,
  'role' | 'aria-checked' | 'aria-label'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Sits at the end of the row, or under the text on a narrow screen. */
  badge?: ReactNode;
  /** Part of the row's tap target, so not a button when onPress is set. */
  trailing?: ReactNode;
  /** A button beside the row's tap target. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  badge,
  trailing,
  action,
  hasChevron,
  isDisabled,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { tw } = useTheme();
  const { isNarrow } = useWindowSize();
  const rowStyle = tw.style(
    'min-h-control flex-1 flex-row items-center gap-3 py-2.5',
    isDisabled && 'opacity-50',
  );
  const content = (
    <>
      {leading}
      <View style={tw`flex-1`}>
        <AppText weight="semibold" color={titleColor}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <Caption>{subtitle}</Caption>
        ) : (
          subtitle
        )}
        {badge && isNarrow ? (
          <View style={tw`mt-1 items-start`}>{badge}</View>
        ) : null}
      </View>
      {!isNarrow && badge}
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} color="textSecondary" />}
    </>
  );

  return (
    <View style={tw`flex-row items-center gap-2`}>
      {onPress ? (
        <AppPressable
          disabled={isDisabled}
          onPress={() => onPress()}
          style={rowStyle}
          {...accessibilityProps}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={rowStyle}>{content}</View>
      )}
      {action}
    </View>
  );
}
