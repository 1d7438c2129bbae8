import { formatNaira } from '@rumfa/contract/core/money';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { MutationButton } from '@/components/shared/MutationButton';
import { CheckoutLinkCard } from '@/components/shared/payments/CheckoutLinkCard';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useBookingBalanceCheckout, useBookingVenuePayment } from '@/lib/endpoints/bookings';

import { type BookingSheetProps, getBookingKey } from './booking-sheet';

const TITLE = 'Collect payment';

export function CollectBalanceSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const balanceCheckout = useBookingBalanceCheckout();
  const venuePayment = useBookingVenuePayment();
  const venueSheet = useDisclosure();
  const balance = formatNaira(booking.balanceKobo);
  const [checkout, setCheckout] = useState<{ checkoutUrl: string; amountKobo: number } | null>(
    null,
  );

  async function requestCheckout(): Promise<void> {
    setCheckout(await balanceCheckout.mutate(getBookingKey(booking)));
  }

  if (booking.balanceKobo === 0) {
    return (
      <Sheet title={TITLE} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <StatusMessage
          icon="checkmark"
          tone="good"
          title="Paid in full"
          message={`${booking.customerName} owes nothing more.`}
        />
      </Sheet>
    );
  }
  if (checkout) {
    return (
      <Sheet title={TITLE} onClose={onClose}>
        <View className="-m-4">
          <CheckoutLinkCard url={checkout.checkoutUrl} amountKobo={checkout.amountKobo} />
        </View>
        <Text variant="caption" className="text-center">
          This changes by itself when the money arrives.
        </Text>
      </Sheet>
    );
  }
  if (venueSheet.isOpen) {
    return (
      <ConfirmSheet
        icon="cash-outline"
        title="Paid at the venue?"
        message={`Continue only if you have received ${balance} from ${booking.customerName}. This cannot be undone.`}
        confirmLabel={`Record ${balance} as paid`}
        isLoading={venuePayment.isPending}
        onConfirm={() => venuePayment.mutate(getBookingKey(booking))}
        onClose={venueSheet.close}
      />
    );
  }
  const footer = (
    <>
      <MutationButton
        label="Collect by Paystack"
        isLoading={balanceCheckout.isPending}
        onPress={requestCheckout}
      />
      <MutationButton label="Paid at the venue" fill="grey" onPress={venueSheet.open} />
    </>
  );
  return (
    <Sheet title={TITLE} onClose={onClose} footer={footer}>
      <Text variant="amount" className="text-center">
        {balance}
      </Text>
      <Text className="text-center">
        Paystack money goes to your wallet. Cash, a transfer or your own POS at the venue stays
        outside it and has no fee.
      </Text>
    </Sheet>
  );
}
