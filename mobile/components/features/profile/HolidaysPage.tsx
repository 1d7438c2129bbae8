import {
  type DayHours,
  type HoursException,
  MAX_HOURS_EXCEPTIONS,
  type Timetable,
} from '@rumfa/contract/businesses/hours';
import { branchProfileSchema } from '@rumfa/contract/businesses/profile';
import { formatDate, lagosDate } from '@rumfa/contract/core/lagos-time';
import { type ReactNode, useState } from 'react';
import { type Control, useController } from 'react-hook-form';

import { AffectedBookings } from '@/components/shared/bookings/AffectedBookings';
import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useServerTime } from '@/hooks/use-server-time';

import { HolidaySheet } from './HolidaySheet';
import { formatDayHours, listCurrentExceptions } from './hours-labels';

const holidaysSchema = branchProfileSchema.pick({ exceptions: true });

interface HolidayFieldsProps {
  control: Control<Pick<Timetable, 'exceptions'>>;
  hours: DayHours[];
}

function HolidayFields({ control, hours }: HolidayFieldsProps): ReactNode {
  const {
    field: { value: exceptions, onChange },
    fieldState: { isDirty },
  } = useController({ control, name: 'exceptions' });
  const today = lagosDate(useServerTime());
  const sheet = useDisclosure();
  const [editedHoliday, setEditedHoliday] = useState<HoursException>();
  const holidays = listCurrentExceptions(exceptions, today);
  const otherHolidays = holidays.filter(({ date }) => date !== editedHoliday?.date);

  function openSheet(holiday?: HoursException): void {
    setEditedHoliday(holiday);
    sheet.open();
  }

  return (
    <>
      {isDirty && <AffectedBookings change={{ timetable: { hours, exceptions } }} />}
      {holidays.length === 0 && (
        <StatusMessage
          icon="calendar-outline"
          title="No holidays planned"
          message="Add a date on which you close or keep different hours."
          action={{ label: 'Add a holiday', onPress: () => openSheet() }}
        />
      )}
      {holidays.map((holiday) => (
        <Row
          key={holiday.date}
          title={formatDate(holiday.date, 'ddd, D MMM YYYY')}
          caption={[formatDayHours(holiday), holiday.label].filter(Boolean).join(' · ')}
          leading={<IconDisc icon="calendar-outline" />}
          control={
            <IconButton
              icon="trash-outline"
              label={`Remove ${formatDate(holiday.date, 'D MMMM')}`}
              fill="grey"
              onPress={() => onChange(holidays.filter(({ date }) => date !== holiday.date))}
            />
          }
          onPress={() => openSheet(holiday)}
        />
      ))}
      {holidays.length > 0 && holidays.length < MAX_HOURS_EXCEPTIONS && (
        <Button label="Add a holiday" icon="add" fill="white" onPress={() => openSheet()} />
      )}
      {sheet.isOpen && (
        <HolidaySheet
          holiday={editedHoliday}
          minDate={today}
          takenDates={otherHolidays.map(({ date }) => date)}
          onSubmit={(holiday) => onChange([...otherHolidays, holiday])}
          onClose={sheet.close}
        />
      )}
    </>
  );
}

export function HolidaysPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Holidays"
      schema={holidaysSchema}
      selectValues={({ exceptions }) => ({ exceptions })}
      renderFields={(control, { hours }) => <HolidayFields control={control} hours={hours} />}
    />
  );
}
