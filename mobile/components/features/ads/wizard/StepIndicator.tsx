import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function StepIndicator({
  stepIndex,
  stepCount,
}: {
  stepIndex: number;
  stepCount: number;
}): ReactNode {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      className="flex-row gap-1.5 px-4 pb-3"
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          className={clsx('h-1 flex-1 rounded-full', index <= stepIndex ? 'bg-ink' : 'bg-edge')}
        />
      ))}
    </View>
  );
}
