import type { DeletionBlocker } from '@rumfa/contract/account-deletion/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSwitchBranch } from '@/hooks/use-switch-branch';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';
import { showToast } from '@/lib/toast';

import { describeBlocker } from './describe-blocker';

export function BlockerRow({ blocker }: { blocker: DeletionBlocker }): ReactNode {
  const { workplaces } = useAccount();
  const currentWorkplace = useWorkplace();
  const switchBranch = useSwitchBranch();
  const { businessId, businessName, branch } = blocker;
  const { icon, title, instruction, href, isTab } = describeBlocker(blocker);

  function openBlockerPage(): void {
    const workplace = [currentWorkplace, ...workplaces].find((candidate) =>
      branch ? candidate.branchId === branch.id : candidate.businessId === businessId,
    );
    if (!workplace)
      return showToast('caution', 'That branch is archived. Restore it in Branches first.');
    if (workplace !== currentWorkplace) switchBranch(workplace.branchId);
    if (isTab) router.dismissTo(href);
    else router.push(href);
  }

  return (
    <Row
      title={title}
      caption={instruction}
      leading={<IconDisc icon={icon} tone="caution" />}
      trailing={<Icon name="chevron-forward" size={18} />}
      onPress={openBlockerPage}
    >
      <Text variant="label" numberOfLines={1}>
        {branch ? `${branch.name} · ${businessName}` : businessName}
      </Text>
    </Row>
  );
}
