import type { Booking } from '@rumfa/contract/bookings/schemas';
import { isActionAllowed, isConfirmed } from '@rumfa/contract/bookings/status';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServerTime } from '@/hooks/use-server-time';

import { CollectBalanceSheet } from './CollectBalanceSheet';

export function BookingPaymentCard({ booking }: { booking: Booking }): ReactNode {
  const now = useServerTime();
  const collectSheet = useDisclosure();
  const dueKobo = isActionAllowed(booking, 'collect', now) ? booking.balanceKobo : 0;
  const lines = [
    { label: 'Paid by Paystack', kobo: booking.paidKobo },
    { label: 'Paid at the venue', kobo: booking.venuePaidKobo },
    { label: 'Refunded', kobo: booking.refundableKobo - booking.paidKobo },
    { label: 'Still to pay', kobo: dueKobo },
  ]
    .filter(({ kobo }) => kobo !== 0)
    .map(({ label, kobo }) => ({ label, value: formatNaira(kobo) }));

  return (
    <Card>
      <Totals lines={lines} total={{ label: 'Price', value: formatNaira(booking.priceKobo) }} />
      {booking.pricingType === 'from' && isConfirmed(booking) && (
        <Text variant="caption">
          This is the starting price. You enter the final one when you complete the booking.
        </Text>
      )}
      {dueKobo > 0 && (
        <MutationButton
          label={`Collect ${formatNaira(dueKobo)}`}
          shape="compact"
          fill="dark"
          onPress={collectSheet.open}
        />
      )}
      {collectSheet.isOpen && (
        <CollectBalanceSheet booking={booking} onClose={collectSheet.close} />
      )}
    </Card>
  );
}
