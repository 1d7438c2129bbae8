import type { TimeBlock } from '@rumfa/contract/bookings/schemas';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';

import { useBlockTitle } from '../calendar/use-calendar-filters';
import { describeBlockPeriod } from './describe-block';

export function TimeBlockRow({ block, onPress }: { block: TimeBlock; onPress(): void }): ReactNode {
  const title = useBlockTitle(block);
  return (
    <LinkRow
      icon="ban-outline"
      tone="neutral"
      title={title}
      caption={`${describeBlockPeriod(block)} · ${block.reason}`}
      onPress={onPress}
    />
  );
}
