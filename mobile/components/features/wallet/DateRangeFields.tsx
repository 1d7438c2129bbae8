import { lagosDate } from '@rumfa/contract/core/lagos-time';
import type { StatementPeriod } from '@rumfa/contract/wallet/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DateField } from '@/components/ui/DateField';
import { useServerTime } from '@/hooks/use-server-time';

interface DateRangeFieldsProps {
  value: Partial<StatementPeriod>;
  onChange(changes: Partial<StatementPeriod>): void;
}

/** Two dates up to today. Moving one past the other moves both, so the range is always valid. */
export function DateRangeFields({
  value: { firstDate, lastDate },
  onChange,
}: DateRangeFieldsProps): ReactNode {
  const today = lagosDate(useServerTime());

  function changeFirstDate(date: string): void {
    onChange(
      lastDate && date > lastDate ? { firstDate: date, lastDate: date } : { firstDate: date },
    );
  }

  function changeLastDate(date: string): void {
    onChange(
      firstDate && date < firstDate ? { firstDate: date, lastDate: date } : { lastDate: date },
    );
  }

  return (
    <View className="gap-3">
      <DateField label="First day" value={firstDate} maxDate={today} onChange={changeFirstDate} />
      <DateField label="Last day" value={lastDate} maxDate={today} onChange={changeLastDate} />
    </View>
  );
}
