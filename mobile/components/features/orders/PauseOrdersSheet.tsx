import { PAUSE_MINUTES } from '@rumfa/contract/opening/rules';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/shared/ConfirmSheet';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { useBranchPause } from '@/lib/endpoints/opening';

const DURATION_OPTIONS = PAUSE_MINUTES.map((value) => ({ value, label: `${value} min` }));

export function PauseOrdersSheet({
  branchId,
  onClose,
}: {
  branchId: string;
  onClose(): void;
}): ReactNode {
  const branchPause = useBranchPause();
  const [minutes, setMinutes] = useState<(typeof PAUSE_MINUTES)[number]>(PAUSE_MINUTES[0]);

  async function pauseOrders(): Promise<void> {
    if (await branchPause.mutate({ branchId, body: { minutes } })) onClose();
  }

  return (
    <ConfirmSheet
      icon="pause"
      title="Pause new orders"
      message="Catch up on what you have. New orders start again by themselves."
      confirmLabel={`Pause for ${minutes} minutes`}
      isLoading={branchPause.isPending}
      onConfirm={pauseOrders}
      onClose={onClose}
    >
      <ChipGroup
        label="Length of pause"
        className="justify-center"
        options={DURATION_OPTIONS}
        value={minutes}
        onChange={setMinutes}
      />
    </ConfirmSheet>
  );
}
