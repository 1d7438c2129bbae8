import type { Branch, Category } from '@rumfa/contract/businesses/schemas';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import type { GlyphName } from '@/components/ui/Icon';
import { LinkRow } from '@/components/ui/LinkRow';
import { Section } from '@/components/ui/Section';
import { useAccount, usePermission, useWorkplace } from '@/hooks/use-workplace';

interface Step {
  href: Href;
  icon: GlyphName;
  title: string;
  caption: string;
}

const ADD_SERVICE_STEP: Step = {
  href: '/services/new',
  icon: 'sparkles-outline',
  title: 'Add your first service',
  caption: 'Customers can book it straight away',
};

const CATALOGUE_STEPS: Record<Category, Step> = {
  restaurant: {
    href: '/products/new',
    icon: 'fast-food-outline',
    title: 'Add your first product',
    caption: 'Customers can order it once you open',
  },
  salon: ADD_SERVICE_STEP,
  other: ADD_SERVICE_STEP,
  hotel: { ...ADD_SERVICE_STEP, icon: 'bed-outline', title: 'Add your first room type' },
};

const COPY_PRODUCTS_STEP: Step = {
  href: '/products/copy',
  icon: 'copy-outline',
  title: 'Copy from another branch',
  caption: 'Bring its products, prices and photos here',
};

const PROFILE_STEP: Step = {
  href: '/profile',
  icon: 'images-outline',
  title: 'Add photos and check your hours',
  caption: 'They are the first thing that customers see',
};

interface NextStepsProps {
  branch: Branch;
  /** True once the branch has a product or a service. */
  hasCatalogue: boolean;
}

/** The set-up steps that this branch still lacks. */
export function NextSteps({ branch, hasCatalogue }: NextStepsProps): ReactNode {
  const { businessId, category } = useWorkplace();
  const ownedBranchCount = useAccount().workplaces.filter(
    (workplace) => workplace.businessId === businessId && workplace.role === 'owner',
  ).length;
  const canEdit = usePermission('catalogue');
  const steps: Step[] = [];
  if (!hasCatalogue) steps.push(CATALOGUE_STEPS[category]);
  if (!hasCatalogue && category === 'restaurant' && ownedBranchCount > 1)
    steps.push(COPY_PRODUCTS_STEP);
  if (branch.photos.length === 0) steps.push(PROFILE_STEP);

  if (!canEdit || branch.archived || steps.length === 0) return null;
  return (
    <Section title="Next steps">
      {steps.map(({ href, ...rowProps }) => (
        <LinkRow key={rowProps.title} {...rowProps} onPress={() => router.push(href)} />
      ))}
    </Section>
  );
}
