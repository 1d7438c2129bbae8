import { branchProfileSchema } from '@rumfa/contract/businesses/profile';
import type { ReactNode } from 'react';

import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { FormLocation } from '@/components/shared/form/FormLocation';
import { Card } from '@/components/ui/Card';

const addressSchema = branchProfileSchema.pick({ location: true });

export function AddressPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Address"
      schema={addressSchema}
      selectValues={({ location }) => ({ location })}
      renderFields={(control) => (
        <Card>
          <FormLocation control={control} name="location" />
        </Card>
      )}
    />
  );
}
