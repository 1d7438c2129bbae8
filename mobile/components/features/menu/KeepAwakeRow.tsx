import type { ReactNode } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Toggle } from '@/components/ui/Toggle';
import { updatePreferences } from '@/lib/store/preferences-slice';
import { useAppDispatch, useAppSelector } from '@/lib/store/store-hooks';

const TITLE = 'Keep the screen on';

export function KeepAwakeRow(): ReactNode {
  const dispatch = useAppDispatch();
  const isEnabled = useAppSelector((state) => state.preferences.keepsScreenAwake);
  return (
    <Row
      title={TITLE}
      caption="While the branch is open, so that orders always ring"
      leading={<IconDisc icon="sunny-outline" />}
      control={
        <Toggle
          label={TITLE}
          value={isEnabled}
          onChange={(keepsScreenAwake) => dispatch(updatePreferences({ keepsScreenAwake }))}
        />
      }
    />
  );
}
