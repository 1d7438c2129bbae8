import type { Workplace } from '@rumfa/contract/businesses/schemas';
import { countOf } from '@rumfa/contract/core/words';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useLeavePage } from '@/hooks/use-leave-page';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';
import { useDashboard } from '@/lib/endpoints/home';
import { useCatalogueCopy } from '@/lib/endpoints/products';
import { showToast } from '@/lib/toast';

/** Copies from the selected branch, or into it while it has no products. */
export function CopyCataloguePage(): ReactNode {
  const currentBranch = useWorkplace();
  const { businessId, branchId } = currentBranch;
  const dashboard = useDashboard({ branchId }).data;
  // Fixed at mount, because the copy gives the branch products before the page closes.
  const [isCurrentBranchTarget] = useState(dashboard?.hasProducts === false);
  const otherBranches = useAccount().workplaces.filter(
    (workplace) => workplace.businessId === businessId && workplace.branchId !== branchId,
  );
  const leavePage = useLeavePage();
  const catalogueCopy = useCatalogueCopy();
  const [selectedBranchId, setSelectedBranchId] = useState<string>();
  const otherBranch =
    otherBranches.find((branch) => branch.branchId === selectedBranchId) ?? otherBranches[0];

  async function copyProducts(source: Workplace, target: Workplace): Promise<void> {
    const result = await catalogueCopy.mutate({
      branchId: source.branchId,
      body: { targetBranchId: target.branchId },
    });
    if (!result) return;
    showToast(
      'good',
      result.addedCount === 0
        ? `${source.branchName} has no product that ${target.branchName} lacks.`
        : `Copied ${countOf(result.addedCount, 'product')} to ${target.branchName}.`,
    );
    leavePage();
  }

  if (!otherBranch) {
    return (
      <StackPage title="Copy products">
        <StatusMessage
          icon="storefront-outline"
          title="No other branch yet"
          message="Add a branch, then copy your products to it."
          action={{ label: 'Go to branches', onPress: () => router.push('/branches') }}
        />
      </StackPage>
    );
  }
  const sourceBranch = isCurrentBranchTarget ? otherBranch : currentBranch;
  const targetBranch = isCurrentBranchTarget ? currentBranch : otherBranch;
  const question = isCurrentBranchTarget ? 'Copy from which branch?' : 'Copy to which branch?';
  return (
    <StackPage
      title="Copy products"
      footer={
        <MutationButton
          label="Copy products"
          shape="block"
          isLoading={catalogueCopy.isPending}
          onPress={() => copyProducts(sourceBranch, targetBranch)}
        />
      }
    >
      <PageScroll>
        <Card title={question}>
          <View role="radiogroup" aria-label={question}>
            {otherBranches.map((branch) => (
              <CheckRow
                key={branch.branchId}
                role="radio"
                label={branch.branchName}
                isChecked={branch === otherBranch}
                onPress={() => setSelectedBranchId(branch.branchId)}
              />
            ))}
          </View>
        </Card>
        <Card title="What is copied">
          <Text>
            Every product at {sourceBranch.branchName}, with its price, photos, variations and
            options. Products that {targetBranch.branchName} already has stay as they are.
          </Text>
          <Notice
            icon="cube-outline"
            message="Stock is not copied. A product that you count starts at 0, and goes on sale when you enter its stock there."
          />
        </Card>
      </PageScroll>
    </StackPage>
  );
}
