import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '@/constants/theme';

import { type GlyphName, Icon } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  tone?: Tone;
  icon?: GlyphName;
  message: string;
  control?: ReactNode;
}

/** A tinted inline message. */
export function Notice({
  tone = 'caution',
  icon = 'information-circle-outline',
  message,
  control,
}: NoticeProps): ReactNode {
  const { backgroundClass, foreground } = TONE_COLORS[tone];
  return (
    <View
      className={clsx('flex-row items-center gap-2.5 rounded-16 px-3.5 py-2.5', backgroundClass)}
    >
      <Icon name={icon} color={foreground} />
      <Text
        role={tone === 'bad' ? 'alert' : undefined}
        variant="label"
        color={foreground}
        className="flex-1"
      >
        {message}
      </Text>
      {control}
    </View>
  );
}
