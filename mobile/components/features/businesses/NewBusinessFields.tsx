import type { NewBusiness } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { BusinessIdentityFields } from '@/components/shared/businesses/BusinessIdentityFields';
import { FormLocation } from '@/components/shared/form/FormLocation';
import { FormText } from '@/components/shared/form/FormText';
import { Section } from '@/components/ui/Section';

export function NewBusinessFields({ control }: { control: Control<NewBusiness> }): ReactNode {
  return (
    <>
      <BusinessIdentityFields control={control} />
      <FormText
        control={control}
        name="phone"
        label="Business phone"
        inputMode="tel"
        autoComplete="tel"
      />
      <Section title="Your first branch">
        <FormLocation control={control} name="location" />
      </Section>
    </>
  );
}
