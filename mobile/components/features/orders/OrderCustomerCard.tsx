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
      <View className="flex-row items-center gap-3">
        <IconDisc icon="person-outline" />
        <View className="flex-1">
          <Text variant="heading">{customerName}</Text>
          {customerPhone ? <Text variant="caption">{formatPhone(customerPhone)}</Text> : null}
        </View>
        <MessageCustomerButton orderId={id} />
        <CallButton name={customerName} phone={customerPhone} />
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
