import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { showToast } from '@/lib/toast';

export function CallButton({ name, phone }: { name: string; phone: string | null }): ReactNode {
  function openDialer(): void {
    Linking.openURL(`tel:${phone}`).catch(() => showToast('bad', 'This device cannot make calls.'));
  }

  return phone ? (
    <IconButton icon="call-outline" label={`Call ${name}`} fill="grey" onPress={openDialer} />
  ) : null;
}
