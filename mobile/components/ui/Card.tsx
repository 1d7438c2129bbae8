import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface CardProps {
  title?: string;
  className?: string;
  children: ReactNode;
}

export function Card({ title, className, children }: CardProps): ReactNode {
  return (
    <View className={clsx('gap-3 rounded-22 bg-paper p-4', className)}>
      {title !== undefined && (
        <Text role="heading" variant="heading">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
