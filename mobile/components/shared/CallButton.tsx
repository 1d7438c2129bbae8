import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { IconButton, type IconButtonProps } from '@/components/ui/IconButton';
import { showToast } from '@/lib/toast';

interface CallButtonProps extends Pick<IconButtonProps, 'fill'> {
  name: string;
  phone: string | null;
}

export function CallButton({ name, phone, fill = 'grey' }: CallButtonProps): ReactNode {
  function openDialer(): void {
    Linking.openURL(`tel:${phone}`).catch(() => showToast('bad', 'This device cannot make calls.'));
  }

  return phone ? (
    <IconButton icon="call-outline" label={`Call ${name}`} fill={fill} onPress={openDialer} />
  ) : null;
}
