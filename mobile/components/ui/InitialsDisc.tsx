import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';

import { Text } from './Text';

function getInitials(name: string): string {
  return name
    .split(/\s+/, 2)
    .map((word) => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

/** A decorative avatar for a person without a picture. */
export function InitialsDisc({ name, tone = 'brand' }: { name: string; tone?: Tone }): ReactNode {
  const { backgroundClass, foreground } = TONE_COLORS[tone];
  return (
    <View
      aria-hidden
      className={clsx('h-11 w-11 items-center justify-center rounded-full', backgroundClass)}
    >
      <Text variant="strong" color={foreground} maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
