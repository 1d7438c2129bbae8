import { getCurrentNight } from '@rumfa/contract/bookings/nights';
import type { Stay } from '@rumfa/contract/bookings/schemas';
import { addMinutes, DAY_MINUTES, shiftDate } from '@rumfa/contract/core/lagos-time';
import { calculatePrice, isNightly } from '@rumfa/contract/services/pricing';
import type { Service } from '@rumfa/contract/services/schemas';

/** The time that the user has chosen for a new booking. */
export interface BookingSelection {
  isWalkIn: boolean;
  date: string;
  nightCount: number;
  start?: string;
  durationMin?: number;
  resourceId?: string;
}

export interface SelectionFieldsProps {
  service: Service;
  selection: BookingSelection;
  onChange(changes: Partial<BookingSelection>): void;
}

export function getSelectedStay(
  { isWalkIn, date, nightCount }: BookingSelection,
  now: number,
): Stay {
  const checkIn = isWalkIn ? getCurrentNight(now) : date;
  return { checkIn, checkOut: shiftDate(checkIn, nightCount) };
}

export function calculateSelectionPrice(
  service: Service,
  { nightCount, durationMin = service.durationMin }: BookingSelection,
  now: number,
): number {
  return calculatePrice(service, {
    start: now,
    end: addMinutes(now, isNightly(service) ? nightCount * DAY_MINUTES : durationMin),
  });
}
