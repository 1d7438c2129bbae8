import { listSlots, type Schedule } from '@rumfa/contract/bookings/availability';
import type { Timetable } from '@rumfa/contract/businesses/hours';
import { addMinutes, datesBetween, lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import type { ServiceFields } from '@rumfa/contract/services/schemas';

interface SlotPreview {
  date: string;
  starts: Date[];
  /** The first start that is free again once `starts[0]` is booked. */
  nextStart: Date | undefined;
}

/** The start times of the next full day that has any. Null when no day in the next week has. */
export function buildSlotPreview(
  { durationMin, slotMin, bufferMin }: Pick<ServiceFields, 'durationMin' | 'slotMin' | 'bufferMin'>,
  timetable: Timetable,
  now: Date,
): SlotPreview | null {
  const service = {
    id: 'preview',
    slotMin,
    bufferMin,
    capacity: 1,
    leadTimeMin: 0,
    resourceIds: [],
  };
  const schedule: Schedule = { service, timetable, occupancies: [], blocks: [], now };
  const tomorrow = shiftDate(lagosDate(now), 1);

  for (const date of datesBetween(tomorrow, shiftDate(tomorrow, 1, 'week'))) {
    const slots = listSlots(schedule, date, { durationMin });
    const [firstSlot] = slots;
    if (!firstSlot) continue;
    const occupancies = [
      {
        serviceId: service.id,
        resourceId: null,
        start: firstSlot.start,
        end: addMinutes(firstSlot.end, bufferMin),
      },
    ];
    const nextSlot = listSlots({ ...schedule, occupancies }, date, { durationMin }).find(
      ({ placesLeft }) => placesLeft > 0,
    );
    return { date, starts: slots.map(({ start }) => start), nextStart: nextSlot?.start };
  }
  return null;
}
