import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ServiceEditorPage } from '@/components/features/services/ServiceEditorPage';

export default function ServiceRoute(): ReactNode {
  const { serviceId } = useLocalSearchParams<{ serviceId: string }>();
  return <ServiceEditorPage serviceId={serviceId} />;
}
