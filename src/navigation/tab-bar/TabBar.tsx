import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useTheme } from '../../themes/ThemeProvider';
import { TabBarBackground } from './TabBarBackground';
import { RAISED_ROUTE_NAME, TabBarItem } from './TabBarItem';

const MIN_BOTTOM_PADDING = 10;

export function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const { tw } = useTheme();
  const hasRaisedTab = state.routeNames.includes(RAISED_ROUTE_NAME);

  function openTab(route: { key: string; name: string }) {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_PADDING) }}
    >
      <TabBarBackground hasNotch={hasRaisedTab} />
      <View role="tablist" style={tw`flex-row px-1`}>
        {state.routes.map((route, index) => (
          <TabBarItem
            key={route.key}
            routeName={route.name}
            label={descriptors[route.key]?.options.title ?? route.name}
            badgeCount={Number(
              descriptors[route.key]?.options.tabBarBadge ?? 0,
            )}
            isSelected={index === state.index}
            hasEqualWidth={hasRaisedTab}
            onPress={() => openTab(route)}
          />
        ))}
      </View>
    </View>
  );
}
