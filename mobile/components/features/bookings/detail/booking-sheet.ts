import type { Booking, BookingSummary } from '@rumfa/contract/bookings/schemas';

import { showToast } from '@/lib/toast';

export interface BookingSheetProps<Subject extends BookingSummary = Booking> {
  booking: Subject;
  onClose(): void;
}

export function getBookingKey({ branchId, id }: BookingSummary): {
  branchId: string;
  bookingId: string;
} {
  return { branchId, bookingId: id };
}

/** Awaits `request`, a call of `mutate`. If it succeeds, shows `message` and closes the sheet. */
export async function closeOnSuccess(
  request: Promise<Booking | null>,
  message: string,
  onClose: () => void,
): Promise<void> {
  if (!(await request)) return;
  showToast('good', message);
  onClose();
}
