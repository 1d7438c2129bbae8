import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface FeatureCardProps {
  label: string;
  amount: string;
  caption: string;
  action?: ReactNode;
}

export function FeatureCard({ label, amount, caption, action }: FeatureCardProps): ReactNode {
  return (
    <View className="gap-1 rounded-24 bg-night p-5">
      <Text variant="caption" color="night-quiet">
        {label}
      </Text>
      <Text variant="amount" color="paper" numberOfLines={1} adjustsFontSizeToFit>
        {amount}
      </Text>
      <View className="flex-row flex-wrap items-center gap-3 pt-1">
        <Text variant="caption" color="night-quiet" className="min-w-[120px] flex-1">
          {caption}
        </Text>
        {action}
      </View>
    </View>
  );
}
