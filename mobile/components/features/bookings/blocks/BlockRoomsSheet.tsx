import { getCurrentNight } from '@rumfa/contract/bookings/nights';
import { lagosInstant, shiftDate } from '@rumfa/contract/core/lagos-time';
import { isNightly } from '@rumfa/contract/services/pricing';
import { type ReactNode, useState } from 'react';

import { useAllServices } from '@/components/shared/bookings/use-calendar-data';
import { DateField } from '@/components/ui/DateField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { SelectField } from '@/components/ui/SelectField';
import { Stepper } from '@/components/ui/Stepper';
import { useServerTime } from '@/hooks/use-server-time';

import { type BlockSheetProps, NewBlockSheet } from './NewBlockSheet';

export function BlockRoomsSheet({ initialDate, filter, onClose }: BlockSheetProps): ReactNode {
  const currentNight = getCurrentNight(useServerTime());
  const roomTypes = useAllServices().data?.filter(isNightly) ?? [];
  const [serviceId, setServiceId] = useState(filter.serviceId);
  const [roomCount, setRoomCount] = useState(1);
  const [startDate, setStartDate] = useState(initialDate);
  const [endDate, setEndDate] = useState(shiftDate(initialDate, 1));
  const roomType = roomTypes.find(({ id }) => id === serviceId) ?? roomTypes[0];
  if (!roomType) return null;

  function changeStartDate(date: string): void {
    if (endDate <= date) setEndDate(shiftDate(date, 1));
    setStartDate(date);
  }

  const scope = {
    start: lagosInstant(startDate, roomType.checkInTime).toISOString(),
    end: lagosInstant(endDate, roomType.checkOutTime).toISOString(),
    serviceId: roomType.id,
    resourceId: null,
    roomCount,
  };
  return (
    <NewBlockSheet
      title="Out of service"
      reasonHint="Such as “Room 12: air conditioner repair”."
      scope={scope}
      onClose={onClose}
    >
      <SelectField
        label="Room type"
        options={roomTypes.map(({ id, name }) => ({ value: id, label: name }))}
        value={roomType.id}
        onChange={setServiceId}
      />
      <FieldFrame label="How many rooms">
        <Stepper
          label="Rooms"
          min={1}
          max={roomType.capacity}
          value={roomCount}
          onChange={setRoomCount}
        />
      </FieldFrame>
      <DateField
        label="First night"
        value={startDate}
        minDate={currentNight}
        onChange={changeStartDate}
      />
      <DateField
        label="Back in service on"
        value={endDate}
        minDate={shiftDate(startDate, 1)}
        onChange={setEndDate}
      />
    </NewBlockSheet>
  );
}
