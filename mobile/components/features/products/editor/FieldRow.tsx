import { Children, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';

interface FieldRowProps {
  removeButton?: { label: string; disabled?: boolean; onPress(): void };
  children: ReactNode;
}

/** Fields of equal width side by side, with an optional remove button level with their inputs. */
export function FieldRow({ removeButton, children }: FieldRowProps): ReactNode {
  return (
    <View className="flex-row items-start gap-2">
      {Children.map(children, (field) => (
        <View className="flex-1">{field}</View>
      ))}
      {removeButton && (
        <View className="pt-7">
          <IconButton icon="close" fill="grey" {...removeButton} />
        </View>
      )}
    </View>
  );
}
