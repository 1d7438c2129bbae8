import { can } from '@rumfa/contract/core/roles';
import { ROLE_NAMES } from '@rumfa/contract/staff/schemas';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { Section } from '@/components/ui/Section';
import { TabPage } from '@/components/ui/TabPage';
import { useEmailSupport } from '@/hooks/use-email-support';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';

import { KeepAwakeRow } from './KeepAwakeRow';
import { MENU_SECTIONS } from './menu-sections';

export function MorePage(): ReactNode {
  const { businessName, branchName, role } = useWorkplace();
  const { user, supportEmail } = useAccount();
  const emailSupport = useEmailSupport();
  const permittedSections = MENU_SECTIONS.map(({ title, items }) => ({
    title,
    items: items.filter(({ permission }) => can(role, permission)),
  })).filter(({ items }) => items.length > 0);

  return (
    <TabPage overline={`${businessName} · ${branchName}`} title="More">
      <PageScroll>
        <LinkRow
          icon="person-outline"
          title={user.name}
          caption={`${ROLE_NAMES[role]} · Your account and sign out`}
          onPress={() => router.push('/account')}
        />
        {permittedSections.map((section) => (
          <Section key={section.title} title={section.title}>
            {section.items.map(({ href, icon, title, caption }) => (
              <LinkRow
                key={title}
                icon={icon}
                title={title}
                caption={caption}
                onPress={() => router.push(href)}
              />
            ))}
          </Section>
        ))}
        <Section title="This phone">
          <KeepAwakeRow />
        </Section>
        <Section title="Help">
          <LinkRow
            icon="mail-outline"
            title="E-mail Rumfa support"
            caption={supportEmail}
            onPress={() => emailSupport(`${businessName}, ${branchName}`)}
          />
        </Section>
      </PageScroll>
    </TabPage>
  );
}
