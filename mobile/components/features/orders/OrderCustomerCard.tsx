import { formatPhone } from '@rumfa/contract/core/contact';
import type { Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallButton } from '@/components/shared/CallButton';
import { MessageCustomerButton } from '@/components/shared/chat/MessageCustomerButton';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

export function OrderCustomerCard({
  order: { id, customerName, customerPhone, address, instructions },
}: {
  order: Order;
}): ReactNode {
  return (
    <Card>
      {/* The buttons wrap under a long name, which would otherwise break inside its words. */}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className="max-w-full grow flex-row items-center gap-3">
          <IconDisc icon="person-outline" />
          <View className="shrink">
            <Text variant="heading">{customerName}</Text>
            {customerPhone ? <Text variant="caption">{formatPhone(customerPhone)}</Text> : null}
          </View>
        </View>
        <View className="flex-row gap-2">
          <MessageCustomerButton orderId={id} />
          <CallButton name={customerName} phone={customerPhone} />
        </View>
      </View>
      {address ? (
        <View className="flex-row items-center gap-3">
          <IconDisc icon="location-outline" tone="neutral" />
          <View className="flex-1">
            <Text variant="strong">{address}</Text>
            {instructions ? <Text variant="caption">{instructions}</Text> : null}
          </View>
        </View>
      ) : null}
    </Card>
  );
}
