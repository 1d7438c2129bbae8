import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';

import type { ToastTone } from '@/lib/toast';

import type { GlyphName } from './Icon';
import { IconDisc } from './IconDisc';
import { Text } from './Text';

const TONE_STYLES: Record<ToastTone, { icon: GlyphName; edgeClass: string }> = {
  good: { icon: 'checkmark', edgeClass: 'bg-good' },
  caution: { icon: 'information', edgeClass: 'bg-brand' },
  bad: { icon: 'alert', edgeClass: 'bg-bad' },
};

function renderToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  const tone = type as ToastTone;
  return (
    <View
      accessible
      role="alert"
      aria-live="polite"
      className="w-[92%] flex-row items-center gap-3 overflow-hidden rounded-18 border border-edge bg-paper pr-4"
    >
      <View className={clsx('w-1 self-stretch', TONE_STYLES[tone].edgeClass)} />
      <IconDisc icon={TONE_STYLES[tone].icon} tone={tone} size={36} />
      <Text variant="strong" className="flex-1 py-5">
        {text1}
      </Text>
    </View>
  );
}

const RENDERERS = { good: renderToast, caution: renderToast, bad: renderToast };

/** A modal covers the root host, so each modal mounts its own. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  return <Toast type="good" config={RENDERERS} topOffset={insets.top + 8} />;
}
