import { formatDate, lagosTime } from '@rumfa/contract/core/lagos-time';
import { countOf } from '@rumfa/contract/core/words';
import { serviceFields } from '@rumfa/contract/services/schemas';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useServerTime } from '@/hooks/use-server-time';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBranchDetail } from '@/lib/endpoints/businesses';

import type { ServiceCardProps } from './ServiceFormCards';
import { buildSlotPreview } from './slot-preview';

const MAX_VISIBLE_STARTS = 24;

const timingSchema = serviceFields.pick({ durationMin: true, slotMin: true, bufferMin: true });

export function SlotPreviewCard({ control }: ServiceCardProps): ReactNode {
  const { branchId } = useWorkplace();
  const now = useServerTime();
  const branch = useBranchDetail({ branchId }).data;
  const [durationMin, slotMin, bufferMin] = useWatch({
    control,
    name: ['durationMin', 'slotMin', 'bufferMin'],
  });
  const timing = timingSchema.safeParse({ durationMin, slotMin, bufferMin }).data;
  if (!branch || !timing) return null;

  const preview = buildSlotPreview(timing, branch, new Date(now));
  if (!preview)
    return <Notice message="This does not fit into your opening hours, so nobody could book it." />;
  const times = preview.starts.map(lagosTime);
  const hiddenCount = times.length - MAX_VISIBLE_STARTS;
  return (
    <Card title="What customers will see">
      <Text variant="caption">
        {countOf(times.length, 'start time')} on {formatDate(preview.date, 'dddd, D MMMM')}
      </Text>
      <View className="flex-row flex-wrap gap-y-2">
        {times.slice(0, MAX_VISIBLE_STARTS).map((time) => (
          <View key={time} className="min-w-[25%] items-start pr-1">
            <Badge label={time} tone="brand" />
          </View>
        ))}
        {hiddenCount > 0 && (
          <Badge label={`${hiddenCount} more, until ${times.at(-1)}`} tone="neutral" />
        )}
      </View>
      {preview.nextStart && (
        <Text variant="caption">
          A place that is booked at {times[0]} is free again at {lagosTime(preview.nextStart)}.
        </Text>
      )}
    </Card>
  );
}
