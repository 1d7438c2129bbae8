import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Button } from './Button';
import type { GlyphName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

export interface StatusMessageProps {
  icon: GlyphName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** An empty state or an error state. */
export function StatusMessage({
  icon,
  tone,
  title,
  message,
  action,
}: StatusMessageProps): ReactNode {
  return (
    <View className="items-center gap-2 px-6 py-8">
      <IconDisc icon={icon} tone={tone} size={72} />
      <Text role="heading" variant="section" className="pt-2 text-center">
        {title}
      </Text>
      <Text color="ink-quiet" className="text-center">
        {message}
      </Text>
      {action && <Button shape="compactPill" className="mt-3" {...action} />}
    </View>
  );
}
