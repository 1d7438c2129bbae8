import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { showToast } from '@/lib/toast';

export async function copyText(text: string, successMessage: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast('good', successMessage);
  else showToast('bad', 'That could not be copied. Try again.');
}

export function copyLink(url: string): Promise<void> {
  return copyText(url, 'Link copied.');
}

/** Opens the system share sheet, or copies `url` when the sheet fails to open. */
export async function shareLink(url: string, introduction: string): Promise<void> {
  await Share.share({ message: `${introduction} ${url}` }).catch(() => copyLink(url));
}

/** Opens `url` in the in-app browser. */
export async function openLink(url: string): Promise<void> {
  await openBrowserAsync(url).catch(() =>
    showToast('bad', 'The page could not be opened. Share the link instead.'),
  );
}
