import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GutterContext } from './gutter-context';
import { Text } from './Text';

/** The characters that fit one line of `tabTitle` on a 360-point screen. */
const MAX_LARGE_TITLE_LENGTH = 15;

interface TabPageProps {
  overline: string;
  title: string;
  /** Icon buttons at the right of the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function TabPage({ overline, title, actions, children }: TabPageProps): ReactNode {
  return (
    <View className="flex-1 bg-canvas">
      <View className="flex-row items-center gap-2 px-5 pb-3 pt-4">
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {overline}
          </Text>
          <Text
            role="heading"
            variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'tabTitle'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.1}
          >
            {title}
          </Text>
        </View>
        {actions}
      </View>
      <GutterContext value={20}>{children}</GutterContext>
    </View>
  );
}
