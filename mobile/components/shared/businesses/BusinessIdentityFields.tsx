import type { BusinessProfile } from '@rumfa/contract/businesses/profile';
import { CATEGORY_NAMES, categorySchema } from '@rumfa/contract/businesses/schemas';
import type { ReactNode } from 'react';
import type { Control, Path } from 'react-hook-form';

import { FormChips } from '@/components/shared/form/FormChips';
import { FormText } from '@/components/shared/form/FormText';

type BusinessIdentity = Pick<BusinessProfile, 'name' | 'category' | 'description'>;

const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));

interface BusinessIdentityFieldsProps<Values extends BusinessIdentity> {
  control: Control<Values>;
  descriptionHint?: string;
}

export function BusinessIdentityFields<Values extends BusinessIdentity>({
  control,
  descriptionHint,
}: BusinessIdentityFieldsProps<Values>): ReactNode {
  return (
    <>
      <FormText
        control={control}
        name={'name' as Path<Values>}
        label="Business name"
        autoCapitalize="words"
      />
      <FormChips
        control={control}
        name={'category' as Path<Values>}
        label="Kind of business"
        options={CATEGORY_OPTIONS}
      />
      <FormText
        control={control}
        name={'description' as Path<Values>}
        label="Description (optional)"
        placeholder="What are you known for?"
        hint={descriptionHint}
        multiline
      />
    </>
  );
}
