import Toast, { type ToastShowParams } from 'react-native-toast-message';

export type ToastTone = 'good' | 'caution' | 'bad';

const VISIBILITY_MS: Record<ToastTone, number> = { good: 2500, caution: 6000, bad: 6000 };

let visibleToast: ToastShowParams | null = null;

export function showToast(tone: ToastTone, message: string): void {
  visibleToast = {
    type: tone,
    text1: message,
    visibilityTime: VISIBILITY_MS[tone],
    onHide: () => {
      visibleToast = null;
    },
  };
  Toast.show(visibleToast);
}

/** Shows the visible toast again after another host becomes the topmost one. */
export function restoreToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

/** Call when the last host unmounts, so that a later host does not restore an old toast. */
export function clearToast(): void {
  visibleToast = null;
}
