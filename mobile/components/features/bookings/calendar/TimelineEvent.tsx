import { formatTimeRange } from '@rumfa/contract/bookings/format';
import type { TimeBlock } from '@rumfa/contract/bookings/schemas';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions } from 'react-native';

import { getBookingBadge } from '@/components/shared/bookings/booking-labels';
import { Text } from '@/components/ui/Text';
import { COLORS, type Tone, TONE_COLORS } from '@/constants/theme';

import { describeBlockTimes } from '../blocks/describe-block';
import { type CalendarEvent, isBooking } from './calendar-events';
import { useBlockTitle } from './use-calendar-filters';

const LINE_HEIGHT = 16;
const VERTICAL_PADDING = 10;
const MAX_EVENT_FONT_SCALE = 1.3;
/** From this width, two details fit on one line. */
const WIDE_EVENT_WIDTH = 200;

interface Frame {
  top: number;
  left: number;
  width: number;
  height: number;
}

interface EventCardProps {
  title: string;
  /** Most important first, because a short card drops the last ones. */
  details: string[];
  tone: Tone;
  frame: Frame;
  onPress(): void;
}

function EventCard({ title, details, tone, frame, onPress }: EventCardProps): ReactNode {
  const { backgroundClass, foreground } = TONE_COLORS[tone];
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_EVENT_FONT_SCALE);
  const lineCount = Math.floor((frame.height - VERTICAL_PADDING) / (LINE_HEIGHT * fontScale));
  const lines =
    frame.width >= WIDE_EVENT_WIDTH
      ? [details.slice(0, 2).join(' · '), details.slice(2).join(' · ')]
      : details;
  return (
    <Pressable
      role="button"
      aria-label={[title, ...details].join(', ')}
      onPress={() => onPress()}
      className={clsx(
        'absolute overflow-hidden rounded-12 border-l-4 py-[5px] pl-1.5 active:opacity-70',
        backgroundClass,
      )}
      style={{ ...frame, borderLeftColor: COLORS[foreground] }}
    >
      <Text
        variant="badge"
        numberOfLines={Math.max(1, lineCount - lines.length)}
        maxFontSizeMultiplier={MAX_EVENT_FONT_SCALE}
      >
        {title}
      </Text>
      {lines.slice(0, lineCount - 1).map((line, index) => (
        <Text
          key={index}
          variant="detail"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_EVENT_FONT_SCALE}
        >
          {line}
        </Text>
      ))}
    </Pressable>
  );
}

function BlockCard({
  block,
  ...cardProps
}: Pick<EventCardProps, 'frame' | 'onPress'> & { block: TimeBlock }): ReactNode {
  const title = useBlockTitle(block);
  return (
    <EventCard
      {...cardProps}
      title={title}
      details={[describeBlockTimes(block), block.reason]}
      tone="neutral"
    />
  );
}

export function TimelineEvent({
  event,
  frame,
  onPressBlock,
}: {
  event: CalendarEvent;
  frame: Frame;
  onPressBlock(block: TimeBlock): void;
}): ReactNode {
  if (!isBooking(event))
    return <BlockCard block={event} frame={frame} onPress={() => onPressBlock(event)} />;
  const { label, tone } = getBookingBadge(event);
  const details = [event.customerName, formatTimeRange(event), label, event.resourceName].filter(
    (detail) => detail !== null,
  );
  return (
    <EventCard
      title={event.serviceName}
      details={details}
      tone={tone}
      frame={frame}
      onPress={() => router.push(`/bookings/${event.id}`)}
    />
  );
}
