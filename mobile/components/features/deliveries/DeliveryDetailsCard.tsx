import { formatNaira } from '@rumfa/contract/core/money';
import type { Delivery } from '@rumfa/contract/deliveries/schemas';
import { isDeliveryAborted, isDeliveryLive } from '@rumfa/contract/deliveries/status';
import type { Order } from '@rumfa/contract/orders/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CallButton } from '@/components/shared/CallButton';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import type { GlyphName } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Text } from '@/components/ui/Text';
import { Totals, type TotalsLine } from '@/components/ui/Totals';
import { openLink } from '@/lib/links';

interface ContactLineProps {
  icon: GlyphName;
  name: string;
  caption: string;
  phone: string | null;
}

function ContactLine({ icon, name, caption, phone }: ContactLineProps): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <IconDisc icon={icon} />
      <View className="flex-1">
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption">{caption}</Text>
      </View>
      <CallButton name={name} phone={phone} />
    </View>
  );
}

function getChargeLine({ status, feeKobo, isBilled }: Delivery): TotalsLine {
  if (isBilled) return { label: 'Rider charge', value: formatNaira(feeKobo) };
  if (isDeliveryAborted(status)) return { label: 'Rider charge', value: 'Nothing so far' };
  return { label: 'Quoted price', value: formatNaira(feeKobo) };
}

function PartnerDetails({ delivery }: { delivery: Delivery }): ReactNode {
  const { status, externalId, trackingUrl } = delivery;
  const referenceLines = externalId ? [{ label: 'Trip number', value: externalId }] : [];
  return (
    <>
      <Divider />
      <Totals lines={[getChargeLine(delivery), ...referenceLines]} />
      {trackingUrl && isDeliveryLive(status) ? (
        <Button
          label="Open tracking page"
          icon="open-outline"
          shape="compact"
          fill="grey"
          onPress={() => openLink(trackingUrl)}
        />
      ) : null}
    </>
  );
}

export function DeliveryDetailsCard({
  order,
  delivery,
}: {
  order: Order;
  delivery: Delivery | null;
}): ReactNode {
  return (
    <Card>
      {delivery?.riderName ? (
        <ContactLine
          icon="bicycle-outline"
          name={delivery.riderName}
          caption={delivery.partnerName ?? 'Your own rider'}
          phone={delivery.riderPhone}
        />
      ) : null}
      <ContactLine
        icon="home-outline"
        name={order.customerName}
        caption={[order.address, order.instructions].filter(Boolean).join('\n')}
        phone={order.customerPhone}
      />
      {delivery?.partnerName ? <PartnerDetails delivery={delivery} /> : null}
    </Card>
  );
}
