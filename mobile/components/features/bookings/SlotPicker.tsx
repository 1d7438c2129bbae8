import type { SlotList } from '@rumfa/contract/bookings/calendar-endpoints';
import { MAX_DAYS_AHEAD } from '@rumfa/contract/bookings/schemas';
import { formatDate, lagosDate, lagosTime, shiftDate } from '@rumfa/contract/core/lagos-time';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { QueryFallback } from '@/components/shared/QueryFallback';
import { DateField } from '@/components/ui/DateField';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import type { QueryState } from '@/lib/store/define-query';

const CHIP_STYLES = {
  free: { classes: 'border-edge bg-paper', timeColor: 'ink', captionColor: 'good' },
  selected: { classes: 'border-ink bg-ink', timeColor: 'paper', captionColor: 'brand' },
  full: { classes: 'border-canvas bg-canvas', timeColor: 'ink-quiet', captionColor: 'bad' },
} as const;

function SlotChip({
  slot,
  isSelected,
  onPress,
}: {
  slot: SlotList['slots'][number];
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  const isFull = slot.placesLeft === 0;
  const time = lagosTime(slot.start);
  const caption = isFull ? 'Full' : `${slot.placesLeft} left`;
  const enabledStyle = isSelected ? CHIP_STYLES.selected : CHIP_STYLES.free;
  const { classes, timeColor, captionColor } = isFull ? CHIP_STYLES.full : enabledStyle;
  return (
    <Pressable
      role="radio"
      aria-label={`${time}, ${caption}`}
      aria-checked={isSelected && !isFull}
      disabled={isFull}
      onPress={() => onPress()}
      className="w-1/4 p-1 active:opacity-70"
    >
      <View className={clsx('min-h-[48px] items-center justify-center rounded-16 border', classes)}>
        <Text variant="strong" color={timeColor} maxFontSizeMultiplier={1.4}>
          {time}
        </Text>
        <Text variant="tabLabel" color={captionColor} maxFontSizeMultiplier={1.4}>
          {caption}
        </Text>
      </View>
    </Pressable>
  );
}

interface SlotPickerProps {
  date: string;
  /** The slots of `date`. */
  slotsQuery: QueryState<SlotList>;
  selectedStart: string | undefined;
  onChangeDate(date: string): void;
  onSelect(start: string): void;
}

export function SlotPicker({
  date,
  slotsQuery,
  selectedStart,
  onChangeDate,
  onSelect,
}: SlotPickerProps): ReactNode {
  const today = lagosDate(useServerTime());
  const slots = slotsQuery.data?.slots.filter(({ start }) => lagosDate(start) === date);
  return (
    <>
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <DateField
            label="Date"
            value={date}
            minDate={today}
            maxDate={shiftDate(today, MAX_DAYS_AHEAD)}
            onChange={onChangeDate}
          />
        </View>
        <View className="flex-row gap-2 pb-1">
          <IconButton
            icon="chevron-back"
            label="Previous day"
            fill="grey"
            disabled={date <= today}
            onPress={() => onChangeDate(shiftDate(date, -1))}
          />
          <IconButton
            icon="chevron-forward"
            label="Next day"
            fill="grey"
            onPress={() => onChangeDate(shiftDate(date, 1))}
          />
        </View>
      </View>
      <FieldFrame label={`Times on ${formatDate(date, 'dddd')}`}>
        {!slots && <QueryFallback query={slotsQuery} />}
        {slots?.length === 0 && (
          <Notice tone="neutral" message="No times are left on this day. Try another date." />
        )}
        <View role="radiogroup" aria-label="Start time" className="-mx-1 flex-row flex-wrap">
          {slots?.map((slot) => (
            <SlotChip
              key={slot.start}
              slot={slot}
              isSelected={slot.start === selectedStart}
              onPress={() => onSelect(slot.start)}
            />
          ))}
        </View>
      </FieldFrame>
    </>
  );
}

/** The range to request for `date`. It includes the day before, whose shift may run past midnight. */
export function getSlotRange(date: string): { from: string; to: string } {
  return { from: shiftDate(date, -1), to: shiftDate(date, 1) };
}
