import type { NewBusiness } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { CATEGORY_OPTIONS } from '@/components/shared/businesses/category-options';
import { FormChips } from '@/components/shared/form/FormChips';
import { FormLocation } from '@/components/shared/form/FormLocation';
import { FormText } from '@/components/shared/form/FormText';
import { Section } from '@/components/ui/Section';

export function NewBusinessFields({ control }: { control: Control<NewBusiness> }): ReactNode {
  return (
    <>
      <FormText control={control} name="name" label="Business name" autoCapitalize="words" />
      <FormChips
        control={control}
        name="category"
        label="Kind of business"
        options={CATEGORY_OPTIONS}
      />
      <FormText
        control={control}
        name="description"
        label="Description"
        placeholder="What are you known for?"
        multiline
      />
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
