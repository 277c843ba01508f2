import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Inbox from 'lucide-react-native/icons/inbox';
import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/images/Icon';
import { Logo } from '../../components/images/Logo';
import { AppText } from '../../components/text/AppText';
import { useTheme } from '../../themes/ThemeProvider';

export const RAISED_ROUTE_NAME = 'Desk';

const MAX_BADGE_COUNT = 99;

const ICON_BY_ROUTE_NAME: Record<string, LucideIcon> = {
  Kids: Backpack,
  Messages: MessageCircle,
  Announcements: Megaphone,
  Schedule: CalendarDays,
  Today: LayoutDashboard,
  Inbox,
  Team: UsersRound,
  More: Ellipsis,
};

interface TabBarItemProps {
  routeName: string;
  label: string;
  badgeCount: number;
  isSelected: boolean;
  /** Equal widths keep the raised tab centered. Otherwise a long label gets more room. */
  hasEqualWidth: boolean;
  onPress: () => void;
}

export function TabBarItem({
  routeName,
  label,
  badgeCount,
  isSelected,
  hasEqualWidth,
  onPress,
}: TabBarItemProps) {
  const { t } = useTranslation();
  const { tw, colors } = useTheme();
  const icon = ICON_BY_ROUTE_NAME[routeName];
  const color = isSelected ? 'primaryText' : 'textSecondary';

  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount > 0
          ? t('common.tabs.withBadge', { label, count: badgeCount })
          : label
      }
      onPress={onPress}
      style={({ pressed }) =>
        tw.style(
          'grow items-center gap-1 pb-1 pt-2.5',
          hasEqualWidth ? 'basis-0' : 'min-w-[22%]',
          pressed && 'opacity-70',
        )
      }
    >
      <View style={tw`h-6 w-6 items-center`}>
        {icon && <Icon icon={icon} size={24} color={color} />}
        {routeName === RAISED_ROUTE_NAME && (
          <View
            style={[
              tw`absolute -top-10 h-15 w-15 items-center justify-center rounded-full bg-primary`,
              { boxShadow: `0 2px 6px ${colors.shadow}` },
            ]}
          >
            <Logo size={44} />
          </View>
        )}
        {badgeCount > 0 && (
          <View style={tw`absolute -top-1.5 left-4 w-10 items-start`}>
            <View style={tw`min-w-4.5 rounded-full bg-countBadge px-1 py-px`}>
              <AppText
                variant="footnote"
                weight="bold"
                color="onCountBadge"
                isCentered
                allowFontScaling={false}
              >
                {badgeCount > MAX_BADGE_COUNT
                  ? `${MAX_BADGE_COUNT}+`
                  : badgeCount}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <AppText
        variant="footnote"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        style={tw`text-[11.5px]`}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
