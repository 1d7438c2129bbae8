import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';

export function CrashPage({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View className="flex-1 justify-center bg-canvas">
      <StatusMessage
        icon="construct-outline"
        tone="bad"
        title="Something went wrong"
        message="Your orders and money are safe. Open Rumfa again to carry on."
        action={{ label: 'Open again', onPress: retry }}
      />
    </View>
  );
}
