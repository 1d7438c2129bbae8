import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastTone = 'good' | 'caution' | 'bad';

const VISIBILITY_MS: Record<ToastTone, number> = { good: 2500, caution: 6000, bad: 6000 };

let visibleToast: ToastShowParams | null = null;
let expiresAt = 0;

export function showToast(tone: ToastTone, message: string): void {
  visibleToast = {
    type: tone,
    text1: message,
    visibilityTime: VISIBILITY_MS[tone],
    onHide: () => {
      visibleToast = null;
    },
  };
  expiresAt = performance.now() + VISIBILITY_MS[tone];
  Toast.show(visibleToast);
}

/** Shows the visible toast for its remaining time after another host becomes the topmost one. */
export function restoreToast(): void {
  const visibilityTime = expiresAt - performance.now();
  if (visibleToast && visibilityTime > 0) Toast.show({ ...visibleToast, visibilityTime });
}

/** Call when the last host unmounts, so that a later host does not restore an old toast. */
export function clearToast(): void {
  visibleToast = null;
}
