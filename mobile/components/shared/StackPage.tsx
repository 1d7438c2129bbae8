import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { navigateBack } from '@/lib/navigation';

interface StackPageProps {
  title: string;
  /** One icon button at the right of the title. */
  action?: ReactNode;
  /** Pinned to the bottom of the page, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a pushed page. */
export function StackPage({ title, action, footer, children }: StackPageProps): ReactNode {
  const { bottom: bottomInset } = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-canvas">
      <View className="flex-row items-center gap-2 px-4 py-3">
        <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />
        <Text role="heading" variant="title" numberOfLines={2} className="flex-1 text-center">
          {title}
        </Text>
        <View className="min-w-[44px]">{action}</View>
      </View>
      <View className="flex-1" style={{ paddingBottom: footer ? 0 : bottomInset }}>
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="gap-2 border-t border-rule bg-paper px-4 pt-3"
            style={{ paddingBottom: bottomInset + 12 }}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
