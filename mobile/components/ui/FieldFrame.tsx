import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** Puts the label above a control, and the error or hint below it. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }): ReactNode {
  return (
    <View className="gap-1.5">
      <Text variant="label" className="px-1">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="bad" className="px-1">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
