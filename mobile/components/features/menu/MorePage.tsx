import { can } from '@rumfa/contract/core/roles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/LinkRow';
import { PageScroll } from '@/components/ui/PageScroll';
import { Section } from '@/components/ui/Section';
import { TabPage } from '@/components/ui/TabPage';
import { useAccount, useWorkplace } from '@/hooks/use-workplace';

import { KeepAwakeRow } from './KeepAwakeRow';
import { MENU_SECTIONS } from './menu-sections';

export function MorePage(): ReactNode {
  const { businessName, branchName, role } = useWorkplace();
  const { user } = useAccount();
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
          caption="Your account and sign out"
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
      </PageScroll>
    </TabPage>
  );
}
