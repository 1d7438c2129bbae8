import { mondayOf, shiftDate } from '@rumfa/contract/core/lagos-time';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ContextPill } from '@/components/ui/ContextPill';
import { DateSheet } from '@/components/ui/DateSheet';
import { IconButton } from '@/components/ui/IconButton';
import { OptionSheet } from '@/components/ui/OptionSheet';
import { useDisclosure } from '@/hooks/use-disclosure';

import type { CalendarFilter } from './calendar-filter';

interface CalendarToolbarProps {
  date: string;
  today: string;
  filters: CalendarFilter[];
  filter: CalendarFilter;
  onSelectDate(date: string): void;
  onSelectFilter(key: string): void;
}

export function CalendarToolbar({
  date,
  today,
  filters,
  filter,
  onSelectDate,
  onSelectFilter,
}: CalendarToolbarProps): ReactNode {
  const filterSheet = useDisclosure();
  const dateSheet = useDisclosure();
  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1">
        <ContextPill
          icon="funnel-outline"
          label="Show"
          value={filter.label}
          onPress={filterSheet.open}
        />
      </View>
      {mondayOf(date) !== mondayOf(today) && (
        <Button label="Today" shape="compact" fill="none" onPress={() => onSelectDate(today)} />
      )}
      <IconButton
        icon="chevron-back"
        label="Previous week"
        onPress={() => onSelectDate(shiftDate(date, -1, 'week'))}
      />
      <IconButton icon="calendar-outline" label="Go to a date" onPress={dateSheet.open} />
      <IconButton
        icon="chevron-forward"
        label="Next week"
        onPress={() => onSelectDate(shiftDate(date, 1, 'week'))}
      />
      {filterSheet.isOpen && (
        <OptionSheet
          title="Show"
          options={filters.map(({ key, label }) => ({ value: key, label }))}
          value={filter.key}
          onSelect={onSelectFilter}
          onClose={filterSheet.close}
        />
      )}
      {dateSheet.isOpen && (
        <DateSheet
          title="Go to a date"
          value={date}
          onChange={onSelectDate}
          onClose={dateSheet.close}
        />
      )}
    </View>
  );
}
