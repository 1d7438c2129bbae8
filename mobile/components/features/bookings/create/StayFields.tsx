import { MAX_DAYS_AHEAD, MAX_RANGE_DAYS } from '@rumfa/contract/bookings/schemas';
import { lagosDate, shiftDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';

import { DateField } from '@/components/ui/DateField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Stepper } from '@/components/ui/Stepper';
import { useServerTime } from '@/hooks/use-server-time';

import { StayAvailability } from '../StayAvailability';
import { getSelectedStay, type SelectionFieldsProps } from './booking-selection';

export function StayFields({ service, selection, onChange }: SelectionFieldsProps): ReactNode {
  const now = useServerTime();
  const today = lagosDate(now);
  return (
    <>
      {!selection.isWalkIn && (
        <DateField
          label="Check-in"
          value={selection.date}
          minDate={today}
          maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
          onChange={(date) => onChange({ date })}
        />
      )}
      <FieldFrame label="How many nights">
        <Stepper
          label="Nights"
          min={1}
          max={MAX_RANGE_DAYS}
          value={selection.nightCount}
          onChange={(nightCount) => onChange({ nightCount })}
        />
      </FieldFrame>
      <StayAvailability serviceId={service.id} stay={getSelectedStay(selection, now)} />
    </>
  );
}
