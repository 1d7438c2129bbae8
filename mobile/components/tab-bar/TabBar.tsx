import { selectionAsync } from 'expo-haptics';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { TabBarItem } from './TabBarItem';
import { TabMarker } from './TabMarker';
import { useTabCounts } from './use-tab-counts';
import { useTabPreloading } from './use-tab-preloading';

const TABS = [
  { routeName: 'index', label: 'Home', icon: 'home' },
  { routeName: 'orders', label: 'Orders', icon: 'receipt' },
  { routeName: 'bookings', label: 'Bookings', icon: 'calendar' },
  { routeName: 'inbox', label: 'Inbox', icon: 'chatbubbles' },
  { routeName: 'more', label: 'More', icon: 'grid' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const countsByRouteName = useTabCounts();
  useTabPreloading({ state, navigation });
  const [barWidth, setBarWidth] = useState(0);
  const activeIndex = TABS.findIndex(
    ({ routeName }) => routeName === state.routes[state.index]?.name,
  );

  function selectTab(routeName: string): void {
    void selectionAsync();
    navigation.navigate(routeName);
  }

  return (
    <View
      className="border-t border-rule bg-paper"
      style={{ paddingBottom: insets.bottom }}
      onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
    >
      <View role="tablist" aria-label="Main" className="min-h-[68px] flex-row">
        {TABS.map(({ routeName, label, icon }, index) => (
          <TabBarItem
            key={routeName}
            label={label}
            icon={index === activeIndex ? icon : `${icon}-outline`}
            count={countsByRouteName[routeName] ?? 0}
            isActive={index === activeIndex}
            onPress={() => selectTab(routeName)}
          />
        ))}
      </View>
      {barWidth > 0 && <TabMarker activeIndex={activeIndex} tabWidth={barWidth / TABS.length} />}
    </View>
  );
}
