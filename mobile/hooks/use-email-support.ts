import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import { showToast } from '@/lib/toast';

import { useAccount } from './use-workplace';

/** Returns a function that starts an e-mail to the operator, or copies the address if no mail app opens. */
export function useEmailSupport(): (subject: string) => Promise<void> {
  const { supportEmail } = useAccount();

  async function copyAddress(): Promise<void> {
    await setStringAsync(supportEmail);
    showToast('caution', `No e-mail app opened. We copied the address: ${supportEmail}`);
  }

  return (subject) =>
    Linking.openURL(`mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`).catch(
      copyAddress,
    );
}
