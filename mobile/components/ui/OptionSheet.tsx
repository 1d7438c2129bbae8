import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CheckRow } from './CheckRow';
import { Sheet } from './Sheet';

const STAGGER_MS = 25;
const MAX_STAGGERED_ROWS = 8;

export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  footer?: ReactNode;
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  options,
  value,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  function selectOption(option: Option<Value>): void {
    onSelect(option.value);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} className="gap-1">
        {options.map((option, index) => (
          <MotiView
            key={String(option.value)}
            from={{ translateY: 12 }}
            animate={{ translateY: 0 }}
            delay={Math.min(index, MAX_STAGGERED_ROWS) * STAGGER_MS}
          >
            <CheckRow
              role="radio"
              label={option.label}
              caption={option.caption}
              isChecked={option.value === value}
              onPress={() => selectOption(option)}
            />
          </MotiView>
        ))}
      </View>
    </Sheet>
  );
}
