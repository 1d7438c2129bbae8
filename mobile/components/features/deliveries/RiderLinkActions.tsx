import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useWorkplace } from '@/hooks/use-workplace';
import { copyLink, shareLink } from '@/lib/links';

export function RiderLinkActions({
  riderLink,
  orderNumber,
}: {
  riderLink: string;
  orderNumber: number;
}): ReactNode {
  const { businessName } = useWorkplace();
  return (
    <View className="flex-row gap-2">
      <Button
        label="Copy"
        accessibleLabel="Copy link"
        shape="block"
        fill="grey"
        onPress={() => copyLink(riderLink)}
      />
      <Button
        label="Send link to rider"
        shape="block"
        className="flex-1"
        onPress={() => shareLink(riderLink, `${businessName} delivery, order #${orderNumber}:`)}
      />
    </View>
  );
}
