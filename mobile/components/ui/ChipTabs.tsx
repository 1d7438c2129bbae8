import { type ReactNode, use } from 'react';
import { ScrollView, View } from 'react-native';

import { Chip } from './Chip';
import type { ChoiceProps } from './ChipGroup';
import { GutterContext } from './gutter-context';

/** One edge-to-edge scrolling line of chips that filters the list below it. */
export function ChipTabs<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  const gutter = use(GutterContext);
  return (
    <View className="pb-3">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View
          role="tablist"
          aria-label={label}
          className="flex-row gap-2"
          style={{ paddingHorizontal: gutter }}
        >
          {options.map((option) => (
            <Chip
              key={String(option.value)}
              role="tab"
              {...option}
              isSelected={option.value === value}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
