import type { AdTarget } from '@rumfa/contract/ads/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';

import { TargetRow } from './TargetRow';

interface TargetOptionProps {
  target: AdTarget;
  caption: string;
  isSelected: boolean;
  onPress(): void;
}

export function TargetOption({ isSelected, ...rowProps }: TargetOptionProps): ReactNode {
  return (
    <TargetRow {...rowProps} trailing={<Icon name="chevron-forward" size={18} />}>
      <View className="flex-row flex-wrap gap-1">
        {isSelected && <Badge label="Chosen" tone="brand" />}
        {rowProps.target.availability !== 'available' && <Badge label="Unavailable" tone="bad" />}
      </View>
    </TargetRow>
  );
}
