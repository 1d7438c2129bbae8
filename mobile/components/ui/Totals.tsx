import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Divider } from './Divider';
import { Text } from './Text';

export interface TotalsLine {
  label: string;
  value: string;
}

/** The content of a totals card. Without `total` it is a plain list of labelled values. */
export function Totals({ lines, total }: { lines: TotalsLine[]; total?: TotalsLine }): ReactNode {
  return (
    <View className="gap-2">
      {lines.map(({ label, value }, index) => (
        <View key={index} accessible className="flex-row justify-between gap-4">
          <Text color="ink-quiet" className="shrink">
            {label}
          </Text>
          <Text variant="strong" className="max-w-[65%] text-right">
            {value}
          </Text>
        </View>
      ))}
      {total && lines.length > 0 && <Divider />}
      {total && (
        <View accessible className="flex-row flex-wrap justify-between gap-x-4">
          <Text variant="section">{total.label}</Text>
          <Text variant="section">{total.value}</Text>
        </View>
      )}
    </View>
  );
}
