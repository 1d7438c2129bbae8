import type { Booking } from '@rumfa/contract/bookings/schemas';
import { hasMissedCheckIn, isConfirmed } from '@rumfa/contract/bookings/status';
import { type ComponentType, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { FallbackPage } from '@/components/shared/FallbackPage';
import { MutationButton } from '@/components/shared/MutationButton';
import { RefundsCard } from '@/components/shared/refunds/RefundsCard';
import { StackPage } from '@/components/shared/StackPage';
import { TimelineCard } from '@/components/shared/TimelineCard';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useBookingDetail } from '@/lib/endpoints/bookings';

import { RequestActions } from '../RequestActions';
import { useServiceResources } from '../use-service-resources';
import { isCancellable, listSheetActions, type SheetName } from './booking-actions';
import type { BookingSheetProps } from './booking-sheet';
import { BookingCustomerCard } from './BookingCustomerCard';
import { BookingOverviewCard } from './BookingOverviewCard';
import { BookingPaymentCard } from './BookingPaymentCard';
import { CheckInSheet } from './CheckInSheet';
import { CompleteSheet } from './CompleteSheet';
import { CancelSheet, DeclineSheet, NoShowSheet } from './EndBookingSheets';
import { ExtendStaySheet } from './ExtendStaySheet';
import { ReassignSheet } from './ReassignSheet';
import { RescheduleSheet } from './RescheduleSheet';

const SHEETS: Record<SheetName, ComponentType<BookingSheetProps>> = {
  checkIn: CheckInSheet,
  complete: CompleteSheet,
  reschedule: RescheduleSheet,
  extend: ExtendStaySheet,
  reassign: ReassignSheet,
  noShow: NoShowSheet,
  cancel: CancelSheet,
  decline: DeclineSheet,
};

function BookingDetails({
  booking,
  onRefresh,
}: {
  booking: Booking;
  onRefresh(): Promise<unknown>;
}): ReactNode {
  const now = useServerTime();
  const canCancel = usePermission('refund');
  const hasOtherResources = useServiceResources(booking.serviceId).some(
    ({ id }) => id !== booking.resourceId,
  );
  const [sheetName, setSheetName] = useState<SheetName | null>(null);
  const actions = listSheetActions(booking, { now, canCancel, hasOtherResources });
  const mainAction = isConfirmed(booking) ? actions[0] : undefined;
  const otherActions = actions.filter((action) => action !== mainAction);
  const ActiveSheet = sheetName && SHEETS[sheetName];

  const footer = mainAction ? (
    <MutationButton
      label={mainAction.label}
      shape="block"
      onPress={() => setSheetName(mainAction.sheetName)}
    />
  ) : (
    booking.status === 'pending' && (
      <RequestActions booking={booking} shape="block" onDecline={() => setSheetName('decline')} />
    )
  );
  return (
    <StackPage title="Booking" footer={footer}>
      <PageScroll onRefresh={onRefresh}>
        {hasMissedCheckIn(booking, now) && (
          <Notice message="This stay ended without a check-in. If the guest stayed, check them out. If they are arriving now, reschedule it first. Otherwise mark a no-show." />
        )}
        <BookingOverviewCard booking={booking} />
        <BookingCustomerCard booking={booking} />
        <BookingPaymentCard booking={booking} />
        {otherActions.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {otherActions.map((action) => (
              <MutationButton
                key={action.label}
                label={action.label}
                icon={action.icon}
                shape="compact"
                fill="white"
                className="grow basis-2/5"
                onPress={() => setSheetName(action.sheetName)}
              />
            ))}
          </View>
        )}
        {!canCancel && isCancellable(booking, now) && (
          <Text variant="caption" className="text-center">
            A manager can cancel this booking.
          </Text>
        )}
        {booking.paidPaymentRefs.map((paymentRef) => (
          <RefundsCard key={paymentRef} paymentRef={paymentRef} />
        ))}
        <TimelineCard entries={booking.timeline} />
      </PageScroll>
      {ActiveSheet && <ActiveSheet booking={booking} onClose={() => setSheetName(null)} />}
    </StackPage>
  );
}

export function BookingDetailPage({ bookingId }: { bookingId: string }): ReactNode {
  const { branchId } = useWorkplace();
  const bookingQuery = useBookingDetail({ branchId, bookingId });
  if (!bookingQuery.data) {
    return <FallbackPage title="Booking" query={bookingQuery} />;
  }
  return <BookingDetails booking={bookingQuery.data} onRefresh={bookingQuery.refetch} />;
}
