import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { StatusMessage } from '@/components/ui/StatusMessage';
import { usePermission } from '@/hooks/use-workplace';

export function NoServicesMessage(): ReactNode {
  const canEditServices = usePermission('catalogue');
  return (
    <StatusMessage
      icon="calendar-outline"
      title="No bookings yet"
      message={
        canEditServices
          ? 'Add what customers can book: a treatment, a table or a room.'
          : 'Bookings show here once a manager adds a service.'
      }
      action={
        canEditServices
          ? { label: 'Add a service', onPress: () => router.push('/services/new') }
          : undefined
      }
    />
  );
}
