import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StatusMessage } from '@/components/ui/StatusMessage';

export function NotFoundPage(): ReactNode {
  return (
    <View className="flex-1 justify-center bg-canvas">
      <StatusMessage
        icon="compass-outline"
        title="This page does not exist"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </View>
  );
}
