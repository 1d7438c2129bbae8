import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function MembershipsCard({ workplaces }: { workplaces: Workplace[] }): ReactNode {
  // An owner has one workplace for each branch of a business, and they are adjacent in the list.
  const memberships = workplaces.filter(
    ({ role, businessId }, index) =>
      role !== 'owner' || businessId !== workplaces[index - 1]?.businessId,
  );
  return (
    <Card title="Where you work">
      {memberships.map(({ branchId, branchName, businessName, role }) => (
        <View key={branchId} accessible className="flex-row items-center gap-3">
          <View className="flex-1">
            <Text variant="strong">{businessName}</Text>
            <Text variant="caption">{role === 'owner' ? 'All branches' : branchName}</Text>
          </View>
          <Badge label={ROLE_NAMES[role]} tone="brand" />
        </View>
      ))}
    </Card>
  );
}
