import { zodResolver } from '@hookform/resolvers/zod';
import { isEarlyCheckOut } from '@rumfa/contract/bookings/status';
import { formatNaira, koboAmount } from '@rumfa/contract/core/money';
import { isNightly } from '@rumfa/contract/services/pricing';
import { CLEARING_HOURS } from '@rumfa/contract/wallet/ledger';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormChips } from '@/components/shared/form/FormChips';
import { FormNumber } from '@/components/shared/form/FormNumber';
import { MutationButton } from '@/components/shared/MutationButton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Totals } from '@/components/ui/Totals';
import { useServerTime } from '@/hooks/use-server-time';
import { useBookingComplete } from '@/lib/endpoints/bookings';
import { showValidationToast } from '@/lib/forms';
import { showToast } from '@/lib/toast';

import { type BookingSheetProps, getBookingKey } from './booking-sheet';
import { CollectBalanceSheet } from './CollectBalanceSheet';

const EARLY_CHECK_OUT_NOTICE = 'This is an early check-out. The remaining nights go back on sale.';

export function CompleteSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const now = useServerTime();
  const { mutate, isPending } = useBookingComplete();
  const totalPaidKobo = booking.paidKobo + booking.venuePaidKobo;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z
        .object({
          finalPriceKobo: koboAmount(totalPaidKobo),
          isBalancePaidAtVenue: z.boolean().optional(),
        })
        .refine(
          ({ finalPriceKobo, isBalancePaidAtVenue }) =>
            finalPriceKobo <= totalPaidKobo || isBalancePaidAtVenue !== undefined,
          { path: ['isBalancePaidAtVenue'], message: 'Choose whether it has been paid.' },
        ),
    ),
    // `isBalancePaidAtVenue` has no default, because a venue payment cannot be undone.
    defaultValues: { finalPriceKobo: booking.priceKobo },
  });
  const finalPriceKobo = useWatch({ control, name: 'finalPriceKobo' });
  const balanceKobo = finalPriceKobo > totalPaidKobo ? finalPriceKobo - totalPaidKobo : 0;
  const isEarly = isEarlyCheckOut(booking, now);
  const title = isNightly(booking) ? 'Check out guest' : 'Complete booking';

  const completeBooking = handleSubmit(async (body) => {
    const completed = await mutate({ ...getBookingKey(booking), body });
    if (!completed) return;
    showToast(
      'good',
      isNightly(booking) ? `${booking.customerName} is checked out.` : 'The booking is complete.',
    );
    if (completed.balanceKobo === 0) onClose();
  }, showValidationToast);

  if (booking.status === 'completed' && !isPending)
    return <CollectBalanceSheet booking={booking} onClose={onClose} />;
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<MutationButton label={title} isLoading={isPending} onPress={completeBooking} />}
    >
      {isEarly && (
        <Notice
          message={
            booking.refundableKobo > 0
              ? `${EARLY_CHECK_OUT_NOTICE} Nothing is refunded unless a manager chooses Refund.`
              : EARLY_CHECK_OUT_NOTICE
          }
        />
      )}
      {(booking.pricingType === 'from' || (isEarly && booking.balanceKobo > 0)) && (
        <FormNumber control={control} name="finalPriceKobo" format="naira" label="Final price" />
      )}
      <Totals
        lines={
          totalPaidKobo > 0 ? [{ label: 'Already paid', value: formatNaira(totalPaidKobo) }] : []
        }
        total={{ label: 'Still to pay', value: formatNaira(balanceKobo) }}
      />
      {balanceKobo > 0 && (
        <FormChips
          control={control}
          name="isBalancePaidAtVenue"
          label="Has it been paid?"
          hint="If not, you can collect it by Paystack next."
          options={[
            { value: true, label: `Paid ${formatNaira(balanceKobo)} at the venue` },
            { value: false, label: 'Not paid yet' },
          ]}
        />
      )}
      {booking.refundableKobo > 0 && (
        <Text variant="caption">
          What was paid by Paystack becomes available in your wallet after {CLEARING_HOURS} hours.
        </Text>
      )}
    </Sheet>
  );
}
