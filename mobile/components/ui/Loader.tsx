import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, COLORS } from '@/constants/theme';

export function Loader({ color = 'ink' }: { color?: ColorName }): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className="h-[18px] w-12 justify-center rounded-full border-2 px-[3px]"
      style={{ borderColor: COLORS[color] }}
    >
      <MotiView
        from={{ translateX: 0 }}
        animate={{ translateX: 22 }}
        transition={{ type: 'timing', duration: 480, loop: true }}
        style={{ width: 16, height: 8, borderRadius: 4, backgroundColor: COLORS[color] }}
      />
    </View>
  );
}
