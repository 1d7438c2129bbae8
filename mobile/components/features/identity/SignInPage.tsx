import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

import { ContactForm } from './ContactForm';

/** Keeps the submit button, which is below the field, above the keyboard. */
const KEYBOARD_CLEARANCE = 120;

export function SignInPage(): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-brand">
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View className="grow justify-end px-6 pb-8" style={{ paddingTop: insets.top + 32 }}>
          <Logo />
          <Text variant="display" className="pt-2">
            Rumfa
          </Text>
          <Text variant="lead" color="ink">
            Your whole business, in your hand.
          </Text>
        </View>
        <View
          className="grow gap-1 rounded-t-28 bg-canvas px-5 pt-7"
          style={{ paddingBottom: insets.bottom + 24 }}
        >
          <Text role="heading" variant="stepTitle">
            Sign in or sign up
          </Text>
          <Text variant="lead" className="pb-4">
            We will send you a 6-digit code.
          </Text>
          <ContactForm />
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}
