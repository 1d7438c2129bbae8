import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH, LOGO_VIEW_BOX_SIZE } from '@/constants/logo';
import { COLORS } from '@/constants/theme';

export function Logo(): ReactNode {
  return (
    <View aria-hidden className="h-16 w-16 items-center justify-center rounded-full bg-ink">
      <Svg width={36} height={36} viewBox={`0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`}>
        <Path d={LOGO_PATH} fill={COLORS.brand} />
      </Svg>
    </View>
  );
}
