import type { TimeBlock } from '@rumfa/contract/bookings/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { usePermission, useWorkplace } from '@/hooks/use-workplace';
import { useTimeBlockDelete } from '@/lib/endpoints/bookings';
import { showToast } from '@/lib/toast';

import { useBlockTitle } from '../calendar/use-calendar-filters';
import { describeBlockPeriod } from './describe-block';

export function TimeBlockSheet({
  block,
  onClose,
}: {
  block: TimeBlock;
  onClose(): void;
}): ReactNode {
  const { branchId } = useWorkplace();
  const canRemove = usePermission('blocks');
  const title = useBlockTitle(block);
  const timeBlockDelete = useTimeBlockDelete();

  async function removeBlock(): Promise<void> {
    if (!(await timeBlockDelete.mutate({ branchId, blockId: block.id }))) return;
    showToast('good', 'That time can be booked again.');
    onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        canRemove && (
          <MutationButton
            label="Remove block"
            fill="dark"
            isLoading={timeBlockDelete.isPending}
            onPress={removeBlock}
          />
        )
      }
    >
      <View className="items-center gap-2">
        <IconDisc icon="ban-outline" tone="neutral" size={64} />
        <Text variant="heading" className="text-center">
          {describeBlockPeriod(block)}
        </Text>
        <Text variant="lead" className="text-center">
          {block.reason}
        </Text>
      </View>
    </Sheet>
  );
}
