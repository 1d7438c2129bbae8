import { formatNaira } from '@rumfa/contract/core/money';
import { MIN_TRANSFER_KOBO } from '@rumfa/contract/payouts/schemas';
import { type ReactNode, useState } from 'react';

import { DeleteAccountSheet } from '@/components/shared/account/DeleteAccountSheet';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { MutationButton } from '@/components/shared/MutationButton';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { CheckRow } from '@/components/ui/CheckRow';
import { Notice } from '@/components/ui/Notice';
import { PageScroll } from '@/components/ui/PageScroll';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useAccountDeletionCheck } from '@/lib/endpoints/account-deletion';

import { BlockerRow } from './BlockerRow';
import { DeletionEffectsCard } from './DeletionEffectsCard';

const TITLE = 'Delete account';

export function DeleteAccountPage(): ReactNode {
  const checkQuery = useAccountDeletionCheck({});
  const confirmSheet = useDisclosure();
  const [confirmedForfeitKobo, setConfirmedForfeitKobo] = useState(0);

  if (!checkQuery.data) {
    return <FallbackPage title={TITLE} query={checkQuery} />;
  }
  const { blockers, forfeitKobo } = checkQuery.data;
  const isBlocked = blockers.length > 0;
  const isForfeitConfirmed = forfeitKobo === 0 || forfeitKobo === confirmedForfeitKobo;
  return (
    <StackPage
      title={TITLE}
      footer={
        <MutationButton
          label="Delete my account"
          shape="block"
          fill="danger"
          disabled={isBlocked || !isForfeitConfirmed}
          onPress={confirmSheet.open}
        />
      }
    >
      <PageScroll onRefresh={checkQuery.refetch}>
        {isBlocked && (
          <Notice message="Settle these before you delete your account, so that no one loses money." />
        )}
        {blockers.map((blocker, index) => (
          <BlockerRow key={index} blocker={blocker} />
        ))}
        {!isBlocked && forfeitKobo > 0 && (
          <Card>
            <CheckRow
              label={`I give up the ${formatNaira(forfeitKobo)} in my wallet`}
              caption={`We cannot send less than ${formatNaira(MIN_TRANSFER_KOBO)} to a bank.`}
              isChecked={isForfeitConfirmed}
              onPress={() => setConfirmedForfeitKobo(isForfeitConfirmed ? 0 : forfeitKobo)}
            />
          </Card>
        )}
        <DeletionEffectsCard check={checkQuery.data} />
      </PageScroll>
      {confirmSheet.isOpen && (
        <DeleteAccountSheet forfeitKobo={forfeitKobo} onClose={confirmSheet.close} />
      )}
    </StackPage>
  );
}
