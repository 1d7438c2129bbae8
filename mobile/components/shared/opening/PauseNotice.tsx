import type { Branch } from '@rumfa/contract/businesses/schemas';
import { lagosTime } from '@rumfa/contract/core/lagos-time';
import { MISSED_ORDER_LIMIT } from '@rumfa/contract/opening/rules';
import type { ReactNode } from 'react';

import { MutationButton } from '@/components/shared/MutationButton';
import { Notice } from '@/components/ui/Notice';
import { usePermission } from '@/hooks/use-workplace';
import { useBranchResume } from '@/lib/endpoints/opening';

/** Says why a paused branch takes no orders. */
export function PauseNotice({
  branch: { id: branchId, pausedUntil },
}: {
  branch: Branch;
}): ReactNode {
  const canResume = usePermission('opening');
  const branchResume = useBranchResume();
  const message = pausedUntil
    ? `New orders are paused until ${lagosTime(pausedUntil)}.`
    : `Paused because ${MISSED_ORDER_LIMIT} orders in a row were not answered.`;

  return (
    <Notice
      icon="pause-circle-outline"
      message={canResume ? message : `${message} A manager can resume.`}
      control={
        canResume && (
          <MutationButton
            label="Resume"
            shape="compactPill"
            fill="dark"
            isLoading={branchResume.isPending}
            onPress={() => branchResume.mutate({ branchId })}
          />
        )
      }
    />
  );
}
