import type { Collection } from '@rumfa/contract/collections/schemas';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';

import { getStatusStyle } from './collection-labels';

function describeOutcome({ paidAt, refundedKobo }: Collection): string {
  if (!paidAt) return 'No money was received.';
  return refundedKobo > 0
    ? `${formatNaira(refundedKobo)} goes back to the customer.`
    : 'Paystack has confirmed this payment.';
}

export function CollectionOutcomeCard({ collection }: { collection: Collection }): ReactNode {
  const { icon, tone, label } = getStatusStyle(collection);
  return (
    <Card>
      <View accessible aria-live="polite" className="items-center gap-1 py-3">
        <IconDisc icon={icon} tone={tone} size={72} />
        <Text variant="section" className="pt-2">
          {label}
        </Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {formatNaira(collection.amountKobo)}
        </Text>
        <Text color="ink-quiet" className="text-center">
          {describeOutcome(collection)}
        </Text>
      </View>
    </Card>
  );
}
