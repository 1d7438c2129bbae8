import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Two fields side by side. They stack when the row is too narrow for both. */
export function FieldPair({
  children: [firstField, secondField],
}: {
  children: [ReactNode, ReactNode];
}): ReactNode {
  return (
    <View className="flex-row flex-wrap gap-x-2 gap-y-3">
      <View className="grow basis-[160px]">{firstField}</View>
      {secondField ? <View className="grow basis-[110px]">{secondField}</View> : null}
    </View>
  );
}
