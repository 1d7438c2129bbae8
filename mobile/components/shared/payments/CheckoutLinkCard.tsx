import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QrCode } from '@/components/ui/QrCode';
import { Text } from '@/components/ui/Text';
import { openLink, shareLink } from '@/lib/links';

interface CheckoutLinkCardProps {
  url: string;
  amountKobo: number;
}

/** Offers an unpaid payment's checkout `url` as a QR code, a shared link and an in-app page. */
export function CheckoutLinkCard({ url, amountKobo }: CheckoutLinkCardProps): ReactNode {
  const amount = formatNaira(amountKobo);
  return (
    <Card>
      <View className="items-center">
        <Text variant="label">Scan with a phone camera to pay</Text>
        <Text variant="amount" numberOfLines={1} adjustsFontSizeToFit>
          {amount}
        </Text>
        <QrCode label={`QR code to pay ${amount}`} url={url} />
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Open checkout"
          shape="compact"
          fill="grey"
          className="grow"
          onPress={() => openLink(url)}
        />
        <Button
          label="Share link"
          shape="compact"
          className="grow"
          onPress={() => shareLink(url, `Pay ${amount} securely with Paystack:`)}
        />
      </View>
    </Card>
  );
}
