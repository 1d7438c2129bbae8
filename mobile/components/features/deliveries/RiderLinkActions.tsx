import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { Share, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useWorkplace } from '@/hooks/use-workplace';
import { showToast } from '@/lib/toast';

export function RiderLinkActions({
  riderLink,
  orderNumber,
}: {
  riderLink: string;
  orderNumber: number;
}): ReactNode {
  const { businessName } = useWorkplace();

  async function copyLink(): Promise<void> {
    if (await setStringAsync(riderLink))
      showToast('good', 'Link copied. Send it only to the rider.');
    else showToast('bad', 'The link could not be copied. Try again.');
  }

  function shareLink(): void {
    Share.share({ message: `${businessName} delivery, order #${orderNumber}: ${riderLink}` }).catch(
      copyLink,
    );
  }

  return (
    <View className="flex-row gap-2">
      <Button
        label="Copy"
        accessibleLabel="Copy link"
        shape="block"
        fill="grey"
        className="flex-1"
        onPress={copyLink}
      />
      <Button
        label="Send link to rider"
        icon="share-outline"
        shape="block"
        className="flex-[3]"
        onPress={shareLink}
      />
    </View>
  );
}
