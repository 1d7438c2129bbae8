import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { SPRING } from '@/constants/theme';

export function TabMarker({
  activeIndex,
  tabWidth,
}: {
  activeIndex: number;
  tabWidth: number;
}): ReactNode {
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(activeIndex * tabWidth, SPRING) }],
  }));
  return (
    <Animated.View
      style={[{ position: 'absolute', top: 0, left: 0, width: tabWidth }, translation]}
    >
      <View className="h-[3px] w-8 self-center rounded-full bg-brand" />
    </Animated.View>
  );
}
