import { FlashList } from '@shopify/flash-list';
import { type ReactNode, use } from 'react';
import { View } from 'react-native';

import { BookingRow } from '@/components/shared/bookings/BookingRow';
import { GutterContext } from '@/components/ui/gutter-context';
import { StatusMessage, type StatusMessageProps } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useRefreshControl } from '@/components/ui/use-refresh-control';

import { TimeBlockRow } from '../blocks/TimeBlockRow';
import { type CalendarEvent, type CalendarViewProps, isBooking } from './calendar-events';

interface AgendaListProps extends Pick<CalendarViewProps, 'onPressBlock' | 'onRefresh'> {
  header: ReactNode;
  sections: { title: string; events: CalendarEvent[] }[];
  emptyState: StatusMessageProps;
}

/** A virtualised list of bookings and blocks under headings. Empty sections are left out. */
export function AgendaList({
  header,
  sections,
  emptyState,
  onPressBlock,
  onRefresh,
}: AgendaListProps): ReactNode {
  const gutter = use(GutterContext);
  const refreshControl = useRefreshControl(onRefresh);
  const items = sections.flatMap(({ title, events }) =>
    events.length > 0 ? [title, ...events] : [],
  );

  function renderItem(item: string | CalendarEvent): ReactNode {
    if (typeof item === 'string')
      return (
        <Text role="heading" variant="section" className="pt-2">
          {item}
        </Text>
      );
    return isBooking(item) ? (
      <BookingRow booking={item} />
    ) : (
      <TimeBlockRow block={item} onPress={() => onPressBlock(item)} />
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
      getItemType={(item) => typeof item}
      renderItem={({ item }) => <View className="pt-3">{renderItem(item)}</View>}
      contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: 20 }}
      ListHeaderComponent={<View>{header}</View>}
      ListEmptyComponent={<StatusMessage {...emptyState} />}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={refreshControl}
    />
  );
}
