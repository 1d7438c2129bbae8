import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';

import { type GlyphName, Icon } from './Icon';

interface IconDiscProps {
  icon: GlyphName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({ icon, tone = 'brand', size = 44 }: IconDiscProps): ReactNode {
  const { backgroundClass, foreground } = TONE_COLORS[tone];
  return (
    <View
      className={clsx('items-center justify-center rounded-full', backgroundClass)}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={Math.round(size * 0.47)} color={foreground} />
    </View>
  );
}
