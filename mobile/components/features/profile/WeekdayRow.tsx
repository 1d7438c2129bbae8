import type { DayHours } from '@rumfa/contract/businesses/hours';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { formatDayHours } from './hours-labels';

interface WeekdayRowProps {
  name: string;
  hours: DayHours | undefined;
  onPress(): void;
}

export function WeekdayRow({ name, hours, onPress }: WeekdayRowProps): ReactNode {
  const hoursLabel = formatDayHours(hours);
  return (
    <Pressable
      role="button"
      aria-label={`${name}: ${hoursLabel}`}
      onPress={() => onPress()}
      className="min-h-[56px] flex-row items-center gap-2 py-2 active:opacity-60"
    >
      <Text variant="heading">{name}</Text>
      <Text isTabular color={hours?.closed ? 'bad' : 'ink-body'} className="flex-1 text-right">
        {hoursLabel}
      </Text>
      <Icon name="chevron-forward" size={18} />
    </Pressable>
  );
}
