import type { DayHours } from '@rumfa/contract/businesses/hours';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { TimeField } from '@/components/ui/TimeField';
import { ToggleRow } from '@/components/ui/ToggleRow';

export const DEFAULT_DAY_HOURS: DayHours = { open: '09:00', close: '18:00', closed: false };
const ALL_DAY_HOURS: DayHours = { open: '00:00', close: '00:00', closed: false };

interface DayHoursFieldsProps {
  value: DayHours;
  onChange(value: DayHours): void;
}

export function DayHoursFields({ value, onChange }: DayHoursFieldsProps): ReactNode {
  const { open, close, closed } = value;
  // Not derived from `value`: the time fields must stay visible when an edit makes them equal.
  const [isAllDay, setIsAllDay] = useState(open === close);

  function changeAllDay(isOn: boolean): void {
    setIsAllDay(isOn);
    onChange(isOn ? ALL_DAY_HOURS : DEFAULT_DAY_HOURS);
  }

  return (
    <View className="gap-3">
      <ToggleRow
        label="Open on this day"
        value={!closed}
        onChange={(isOn) => onChange({ open, close, closed: !isOn })}
      />
      {!closed && <ToggleRow label="Open 24 hours" value={isAllDay} onChange={changeAllDay} />}
      {!closed && !isAllDay && (
        <>
          <View className="flex-row gap-3">
            <View className="flex-1">
              <TimeField
                label="Opens"
                value={open}
                onChange={(time) => onChange({ open: time, close, closed })}
              />
            </View>
            <View className="flex-1">
              <TimeField
                label="Closes"
                value={close}
                onChange={(time) => onChange({ open, close: time, closed })}
              />
            </View>
          </View>
          {close <= open && (
            <Notice
              tone="neutral"
              icon="moon-outline"
              message={
                close === '00:00' ? 'Closes at midnight.' : `Closes at ${close} the next day.`
              }
            />
          )}
        </>
      )}
    </View>
  );
}
