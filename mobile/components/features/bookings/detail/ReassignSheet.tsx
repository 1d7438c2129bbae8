import type { Resource } from '@rumfa/contract/services/schemas';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { CheckRow } from '@/components/ui/CheckRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useBookingReassign } from '@/lib/endpoints/bookings';

import { useServiceResources } from '../use-service-resources';
import { type BookingSheetProps, closeOnSuccess, getBookingKey } from './booking-sheet';

export function ReassignSheet({ booking, onClose }: BookingSheetProps): ReactNode {
  const { mutate, isPending } = useBookingReassign();
  const resources = useServiceResources(booking.serviceId).filter(
    ({ id }) => id !== booking.resourceId,
  );
  const [selectedResource, setSelectedResource] = useState<Resource | null>(null);

  async function reassignBooking(): Promise<void> {
    if (!selectedResource) return;
    await closeOnSuccess(
      mutate({ ...getBookingKey(booking), body: { resourceId: selectedResource.id } }),
      `Given to ${selectedResource.name}.`,
      onClose,
    );
  }

  return (
    <Sheet
      title="Reassign"
      onClose={onClose}
      footer={
        <MutationButton
          label="Reassign booking"
          disabled={!selectedResource}
          isLoading={isPending}
          onPress={reassignBooking}
        />
      }
    >
      <Text className="text-center">The time stays the same.</Text>
      <View role="radiogroup" aria-label="Who or where">
        {resources.map((resource) => (
          <CheckRow
            key={resource.id}
            role="radio"
            label={resource.name}
            isChecked={resource.id === selectedResource?.id}
            onPress={() => setSelectedResource(resource)}
          />
        ))}
      </View>
    </Sheet>
  );
}
