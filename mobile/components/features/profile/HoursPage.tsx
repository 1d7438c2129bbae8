import type { HoursException, Timetable } from '@rumfa/contract/businesses/hours';
import { branchProfileSchema } from '@rumfa/contract/businesses/profile';
import { Fragment, type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View } from 'react-native';

import { AffectedBookings } from '@/components/shared/bookings/AffectedBookings';
import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { Text } from '@/components/ui/Text';

import { DayHoursSheet } from './DayHoursSheet';
import { WEEKDAYS } from './hours-labels';
import { WeekdayRow } from './WeekdayRow';

const hoursSchema = branchProfileSchema.pick({ hours: true });

interface HoursFieldsProps {
  control: Control<Pick<Timetable, 'hours'>>;
  exceptions: HoursException[];
}

function HoursFields({ control, exceptions }: HoursFieldsProps): ReactNode {
  const {
    field: { value: hours, onChange },
    fieldState: { isDirty },
  } = useController({ control, name: 'hours' });
  const [selectedDay, setSelectedDay] = useState<(typeof WEEKDAYS)[number] | null>(null);
  return (
    <>
      {isDirty && <AffectedBookings change={{ timetable: { hours, exceptions } }} />}
      <Card>
        <View className="-my-3">
          {WEEKDAYS.map((day, index) => (
            <Fragment key={day.weekday}>
              {index > 0 && <Divider />}
              <WeekdayRow
                name={day.name}
                hours={hours[day.weekday]}
                onPress={() => setSelectedDay(day)}
              />
            </Fragment>
          ))}
        </View>
      </Card>
      <Text variant="caption" className="px-2">
        Customers can book within these hours. You open for orders yourself, and the branch closes
        by itself at closing time.
      </Text>
      {selectedDay && (
        <DayHoursSheet
          title={selectedDay.name}
          weekday={selectedDay.weekday}
          weeklyHours={hours}
          onChange={onChange}
          onClose={() => setSelectedDay(null)}
        />
      )}
    </>
  );
}

export function HoursPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Opening hours"
      schema={hoursSchema}
      selectValues={({ hours }) => ({ hours })}
      renderFields={(control, { exceptions }) => (
        <HoursFields control={control} exceptions={exceptions} />
      )}
    />
  );
}
