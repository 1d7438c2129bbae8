import { useIsFocused } from 'expo-router';
import { MotiView } from 'moti';
import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPRING } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  /** Stays visible while `children` scroll. */
  footer?: ReactNode;
  children: ReactNode;
  onClose(): void;
}

/** A modal bottom sheet. It is open while mounted, so its state resets on each opening. */
export function Sheet({ title, footer, children, onClose }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isPageFocused = useIsFocused();

  return (
    <Modal
      // A modal covers every page, including an order that a notification opens meanwhile.
      visible={isPageFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="flex-1 justify-end">
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            className="absolute inset-0 bg-scrim"
          />
          <MotiView
            from={{ translateY: 120 }}
            animate={{ translateY: 0 }}
            transition={{ type: 'spring', ...SPRING, overshootClamping: true }}
            style={{ maxHeight: '90%' }}
          >
            <View
              className="shrink rounded-t-28 bg-paper"
              style={{ paddingBottom: insets.bottom + 16 }}
            >
              <View className="mt-3 h-1 w-10 self-center rounded-full bg-edge" />
              <View className="flex-row items-center gap-2 py-2 pl-[68px] pr-4">
                <Text role="heading" variant="title" className="flex-1 text-center">
                  {title}
                </Text>
                <IconButton icon="close" label="Close" fill="grey" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                className="shrink grow-0"
                contentContainerClassName="gap-4 px-6 py-2"
              >
                {children}
              </ScrollView>
              {footer ? <View className="gap-2 px-6 pt-3">{footer}</View> : null}
            </View>
          </MotiView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
