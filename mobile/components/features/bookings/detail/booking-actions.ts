import type { Booking } from '@rumfa/contract/bookings/schemas';
import {
  hasMissedCheckIn,
  isActionAllowed,
  isConfirmed,
  isInHouse,
} from '@rumfa/contract/bookings/status';
import { isNightly } from '@rumfa/contract/services/pricing';

import type { GlyphName } from '@/components/ui/Icon';

export type SheetName =
  'checkIn' | 'complete' | 'reschedule' | 'extend' | 'reassign' | 'noShow' | 'cancel' | 'decline';

export interface SheetAction {
  sheetName: SheetName;
  label: string;
  icon: GlyphName;
}

interface ActionContext {
  now: number;
  canCancel: boolean;
  hasOtherResources: boolean;
}

/** A pending request is declined instead. */
export function isCancellable(booking: Booking, now: number): boolean {
  return isConfirmed(booking) && isActionAllowed(booking, 'cancel', now);
}

/** The actions that the booking page offers. For a confirmed booking, the first is the main one. */
export function listSheetActions(
  booking: Booking,
  { now, canCancel, hasOtherResources }: ActionContext,
): SheetAction[] {
  const inHouse = isInHouse(booking);
  const actions: (SheetAction & { isOffered: boolean })[] = [
    {
      sheetName: 'checkIn',
      label: 'Check in',
      icon: 'key-outline',
      isOffered: !inHouse && isActionAllowed(booking, 'checkIn', now),
    },
    {
      sheetName: 'complete',
      label: 'Check out',
      icon: 'exit-outline',
      isOffered: inHouse || hasMissedCheckIn(booking, now),
    },
    {
      sheetName: 'complete',
      label: 'Complete',
      icon: 'checkmark-done',
      isOffered: !isNightly(booking) && isActionAllowed(booking, 'complete', now),
    },
    {
      sheetName: 'reschedule',
      label: 'Reschedule',
      icon: 'calendar-outline',
      isOffered: isActionAllowed(booking, 'reschedule', now),
    },
    {
      sheetName: 'extend',
      label: 'Extend stay',
      icon: 'moon-outline',
      isOffered: isActionAllowed(booking, 'extend', now),
    },
    { sheetName: 'checkIn', label: 'Change room', icon: 'key-outline', isOffered: inHouse },
    {
      sheetName: 'reassign',
      label: 'Reassign',
      icon: 'swap-horizontal',
      isOffered: hasOtherResources && isActionAllowed(booking, 'reassign', now),
    },
    {
      sheetName: 'noShow',
      label: 'No-show',
      icon: 'person-remove-outline',
      isOffered: isActionAllowed(booking, 'noShow', now),
    },
    {
      sheetName: 'cancel',
      label: 'Cancel booking',
      icon: 'close-circle-outline',
      isOffered: canCancel && isCancellable(booking, now),
    },
  ];
  return actions.filter(({ isOffered }) => isOffered);
}
