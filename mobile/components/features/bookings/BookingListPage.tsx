import type { BookingSummary } from '@rumfa/contract/bookings/schemas';
import { type BookingTab, bookingTabSchema } from '@rumfa/contract/bookings/status';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { BookingRow } from '@/components/shared/bookings/BookingRow';
import { PagedList } from '@/components/shared/PagedList';
import { StackPage } from '@/components/shared/StackPage';
import { ChipTabs } from '@/components/ui/ChipTabs';
import { SearchBox } from '@/components/ui/SearchBox';
import type { StatusMessageProps } from '@/components/ui/StatusMessage';
import { useSearch } from '@/hooks/use-search';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingList, useBookingSummary } from '@/lib/endpoints/bookings';

import { DeclineSheet } from './detail/EndBookingSheets';
import { RequestActions } from './RequestActions';

const TABS: Record<BookingTab, { label: string; emptyState: StatusMessageProps }> = {
  requests: {
    label: 'Requests',
    emptyState: {
      icon: 'checkmark-done-outline',
      title: 'No requests to answer',
      message: 'Bookings that need your confirmation wait here.',
    },
  },
  confirmed: {
    label: 'Confirmed',
    emptyState: {
      icon: 'calendar-outline',
      title: 'No confirmed bookings',
      message: 'They stay here until you complete them.',
    },
  },
  done: {
    label: 'Done',
    emptyState: {
      icon: 'archive-outline',
      title: 'No past bookings',
      message: 'Completed, missed, declined and cancelled bookings are kept here.',
    },
  },
};
const NO_MATCHES: StatusMessageProps = {
  icon: 'search-outline',
  title: 'No booking matches',
  message: 'Try part of the name or of the phone number.',
};

export function BookingListPage({ initialTab }: { initialTab: BookingTab }): ReactNode {
  const { branchId } = useWorkplace();
  const [tab, setTab] = useState(initialTab);
  const { searchText, setSearchText, search } = useSearch();
  const [bookingToDecline, setBookingToDecline] = useState<BookingSummary | null>(null);
  const bookingsQuery = useBookingList({ branchId, query: { tab, search } });
  const pendingCount = useBookingSummary({ branchId }).data?.pendingCount;
  const tabOptions = bookingTabSchema.options.map((value) => ({
    value,
    label: TABS[value].label,
    count: value === 'requests' ? pendingCount : undefined,
  }));

  return (
    <StackPage title="All bookings">
      <View className="px-4 pb-3">
        <SearchBox label="Search by name or phone" value={searchText} onChange={setSearchText} />
      </View>
      {!search && (
        <ChipTabs label="Booking stage" options={tabOptions} value={tab} onChange={setTab} />
      )}
      <PagedList
        key={tab}
        query={bookingsQuery}
        emptyState={search ? NO_MATCHES : TABS[tab].emptyState}
        renderItem={(booking) => (
          <View className="rounded-22 bg-paper">
            <BookingRow booking={booking} showsDate />
            {booking.status === 'pending' && (
              <View className="px-4 pb-4">
                <RequestActions
                  key={booking.id}
                  booking={booking}
                  shape="compact"
                  onDecline={() => setBookingToDecline(booking)}
                />
              </View>
            )}
          </View>
        )}
      />
      {bookingToDecline && (
        <DeclineSheet booking={bookingToDecline} onClose={() => setBookingToDecline(null)} />
      )}
    </StackPage>
  );
}
