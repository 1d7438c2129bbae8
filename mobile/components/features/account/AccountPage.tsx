import { formatAddress, getUserAddress } from '@rumfa/contract/identity/contact-address';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { SignOutSheet } from '@/components/shared/SignOutSheet';
import { StackPage } from '@/components/shared/StackPage';
import { InitialsDisc } from '@/components/ui/InitialsDisc';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { Row } from '@/components/ui/Row';
import { Section } from '@/components/ui/Section';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useAccount } from '@/hooks/use-workplace';

import { MembershipsCard } from './MembershipsCard';
import { RenameSheet } from './RenameSheet';
import { SignOutEverywhereSheet } from './SignOutEverywhereSheet';

export function AccountPage(): ReactNode {
  const { user, workplaces } = useAccount();
  const renameSheet = useDisclosure();
  const signOutSheet = useDisclosure();
  const signOutEverywhereSheet = useDisclosure();
  const ownsBusiness = workplaces.some(({ role }) => role === 'owner');

  return (
    <StackPage title="Account">
      <PageScroll>
        <Row
          title={user.name}
          caption={formatAddress(getUserAddress(user))}
          leading={<InitialsDisc name={user.name} />}
          control={
            <IconButton
              icon="create-outline"
              label="Change your name"
              fill="grey"
              onPress={renameSheet.open}
            />
          }
        />
        <MembershipsCard workplaces={workplaces} />
        <LinkRow
          icon="storefront-outline"
          title={ownsBusiness ? 'Start another business' : 'Start your own business'}
          caption="With its own wallet and staff"
          onPress={() => router.push('/account/new-business')}
        />
        <Section title="Leaving">
          <LinkRow
            icon="log-out-outline"
            tone="neutral"
            title="Sign out"
            caption="On this phone only"
            onPress={signOutSheet.open}
          />
          <LinkRow
            icon="phone-portrait-outline"
            tone="neutral"
            title="Sign out everywhere"
            caption="If a phone is lost or stolen"
            onPress={signOutEverywhereSheet.open}
          />
          <LinkRow
            icon="trash-outline"
            tone="bad"
            title="Delete account"
            caption="Erase your details from Rumfa"
            onPress={() => router.push('/account/delete')}
          />
        </Section>
      </PageScroll>
      {renameSheet.isOpen && <RenameSheet name={user.name} onClose={renameSheet.close} />}
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
      {signOutEverywhereSheet.isOpen && (
        <SignOutEverywhereSheet onClose={signOutEverywhereSheet.close} />
      )}
    </StackPage>
  );
}
