import { type ReactNode, use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { GutterContext } from './gutter-context';
import { useRefreshControl } from './use-refresh-control';

/** Keeps the focused field and its error above the footer, which sits on top of the keyboard. */
const KEYBOARD_CLEARANCE = 130;

interface PageScrollProps {
  children: ReactNode;
  onRefresh?(): Promise<unknown>;
}

/** The scrolling body of a page, with the page's gutter and the standard gap between cards. */
export function PageScroll({ children, onRefresh }: PageScrollProps): ReactNode {
  const gutter = use(GutterContext);
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <KeyboardAwareScrollView
      style={{ flex: 1 }}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View className="gap-3 pb-8" style={{ paddingHorizontal: gutter }}>
        {children}
      </View>
    </KeyboardAwareScrollView>
  );
}
