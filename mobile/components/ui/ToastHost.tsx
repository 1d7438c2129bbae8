import { clsx } from 'clsx';
import { type ReactNode, useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import { restoreToast, type ToastTone } from '@/lib/toast';

import type { GlyphName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';
import { useIsTopmostHost } from './use-is-topmost-host';

const TONE_STYLES: Record<ToastTone, { icon: GlyphName; edgeClass: string }> = {
  good: { icon: 'checkmark', edgeClass: 'bg-good' },
  caution: { icon: 'information', edgeClass: 'bg-brand' },
  bad: { icon: 'alert', edgeClass: 'bg-bad' },
};

const styles = StyleSheet.create({ untouchable: { pointerEvents: 'none' } });

function renderToast({ type, text1, isVisible, hide }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  const tone = type as ToastTone;
  return (
    <Pressable
      role="alert"
      aria-live="polite"
      onPress={() => hide()}
      // A success toast covers the header just as the user reaches for Back, so taps pass through it.
      style={tone === 'good' ? styles.untouchable : undefined}
      className="w-[92%] flex-row items-center gap-3 overflow-hidden rounded-18 border border-edge bg-paper pr-4"
    >
      <View className={clsx('w-1 self-stretch', TONE_STYLES[tone].edgeClass)} />
      <IconDisc icon={TONE_STYLES[tone].icon} tone={tone} size={36} />
      <Text variant="strong" className="flex-1 py-5">
        {text1}
      </Text>
    </Pressable>
  );
}

const RENDERERS = { good: renderToast, caution: renderToast, bad: renderToast };

/** A modal covers the root host, so each modal mounts its own. */
export function ToastHost({ appliesTopInset = true }: { appliesTopInset?: boolean }): ReactNode {
  const insets = useSafeAreaInsets();
  // With several mounted, the library picks the Toast that rendered last, even one under a modal.
  const isTopmost = useIsTopmostHost();

  useEffect(() => {
    if (isTopmost) restoreToast();
  }, [isTopmost]);

  if (!isTopmost) return null;
  return (
    <Toast type="good" config={RENDERERS} topOffset={(appliesTopInset ? insets.top : 0) + 8} />
  );
}
