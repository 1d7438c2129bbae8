import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';

const ROOM_TEXTS = {
  noun: 'room type',
  prompt: 'Add each type of room, with its price and how many you have.',
};
const SERVICE_TEXTS = {
  noun: 'service',
  prompt: 'Add what customers can book: a treatment, a table or a room.',
};

export function NoServicesMessage(): ReactNode {
  const canEditServices = usePermission('catalogue');
  const { noun, prompt } = useWorkplace().category === 'hotel' ? ROOM_TEXTS : SERVICE_TEXTS;
  return (
    <StatusMessage
      icon="calendar-outline"
      title="No bookings yet"
      message={canEditServices ? prompt : `Bookings show here once a manager adds a ${noun}.`}
      action={
        canEditServices
          ? { label: `Add a ${noun}`, onPress: () => router.push('/services/new') }
          : undefined
      }
    />
  );
}
