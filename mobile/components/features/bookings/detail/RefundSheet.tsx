import { zodResolver } from '@hookform/resolvers/zod';
import { bookingEndpoints } from '@rumfa/contract/bookings/endpoints';
import { formatNaira } from '@rumfa/contract/core/money';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormNumber } from '@/components/shared/form/FormNumber';
import { FormText } from '@/components/shared/form/FormText';
import { MutationButton } from '@/components/shared/MutationButton';
import { Sheet } from '@/components/ui/Sheet';
import { useRequestId } from '@/hooks/use-request-id';
import { useBookingRefund } from '@/lib/endpoints/bookings';

import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function RefundSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const id = useRequestId();
  const { mutate, isPending } = useBookingRefund();
  const { control, handleSubmit } = useForm({ resolver: zodResolver(bookingEndpoints.bookingRefund.body), defaultValues: { id, reason: '' } });
  const sendRefund = handleSubmit((body) => closeOnSuccess(mutate({ ...getBookingKey(booking), body }), `The refund to ${booking.customerName} is on its way.`, onClose));

  return (
    <Sheet title="Refund the customer" onClose={onClose} footer={<MutationButton label="Send refund" fill="danger" isLoading={isPending} onPress={sendRefund} />}>
      <FormNumber control={control} name="amountKobo" format="naira" label="Amount" hint={`Up to ${formatNaira(booking.refundableKobo)}. The booking itself does not change.`} />
      <FormText control={control} name="reason" label="Reason" />
    </Sheet>
  );
}
