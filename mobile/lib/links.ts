import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { showToast } from '@/lib/toast';

export async function copyLink(url: string): Promise<void> {
  const isCopied = await setStringAsync(url).catch(() => false);
  if (isCopied) showToast('good', 'Link copied.');
  else showToast('bad', 'The link could not be copied. Try again.');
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
