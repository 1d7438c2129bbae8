import { countOf } from '@rumfa/contract/core/words';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBookingSummary } from '@/lib/endpoints/bookings';

export function RequestsBanner(): ReactNode {
  const { branchId } = useWorkplace();
  const pendingCount = useBookingSummary({ branchId }).data?.pendingCount;
  if (!pendingCount) return null;
  return (
    <Pressable
      role="button"
      onPress={() => router.push('/bookings/list?tab=requests')}
      className="mx-5 mb-2 min-h-[44px] flex-row items-center gap-2 rounded-16 bg-night px-4 active:opacity-70"
    >
      <Icon name="time" size={18} color="brand" />
      <Text variant="strong" color="paper" className="flex-1">
        {countOf(pendingCount, 'request')} to answer
      </Text>
      <Icon name="chevron-forward" size={18} color="paper" />
    </Pressable>
  );
}
