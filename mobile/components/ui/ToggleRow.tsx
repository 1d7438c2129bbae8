import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { Toggle, type ToggleProps } from './Toggle';

export function ToggleRow({
  caption,
  ...toggleProps
}: ToggleProps & { caption?: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant="strong">{toggleProps.label}</Text>
        {caption ? <Text variant="caption">{caption}</Text> : null}
      </View>
      <Toggle {...toggleProps} />
    </View>
  );
}
