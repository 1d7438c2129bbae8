import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import { type ColorName, COLORS } from '@/constants/theme';

export type GlyphName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: GlyphName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 21, color = 'ink' }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={COLORS[color]} />;
}
