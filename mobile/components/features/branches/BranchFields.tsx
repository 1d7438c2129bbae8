import type { NewBranch } from '@rumfa/contract/branches/schemas';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormLocation } from '@/components/shared/form/FormLocation';
import { FormText } from '@/components/shared/form/FormText';
import { Card } from '@/components/ui/Card';

export function BranchFields({ control }: { control: Control<Omit<NewBranch, 'id'>> }): ReactNode {
  return (
    <>
      <Card>
        <FormText
          control={control}
          name="name"
          label="Branch name"
          placeholder="Ikeja GRA"
          autoCapitalize="words"
        />
        <FormText
          control={control}
          name="phone"
          label="Branch phone"
          inputMode="tel"
          autoComplete="tel"
        />
      </Card>
      <Card>
        <FormLocation control={control} name="location" />
      </Card>
    </>
  );
}
