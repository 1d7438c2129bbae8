import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

export function StepQuestion({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View className="gap-1 py-1">
      <Text role="heading" variant="stepTitle">
        {title}
      </Text>
      <Text color="ink-quiet">{hint}</Text>
    </View>
  );
}
