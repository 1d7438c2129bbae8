import { branchProfileSchema, MAX_BRANCH_PHOTOS } from '@rumfa/contract/businesses/profile';
import type { ReactNode } from 'react';

import { BranchProfileEditor } from '@/components/shared/businesses/BranchProfileEditor';
import { FormPhotos } from '@/components/shared/form/FormPhotos';
import { Card } from '@/components/ui/Card';

const photosSchema = branchProfileSchema.pick({ photos: true });

export function PhotosPage(): ReactNode {
  return (
    <BranchProfileEditor
      title="Photos"
      schema={photosSchema}
      selectValues={({ photos }) => ({ photos })}
      renderFields={(control) => (
        <Card>
          <FormPhotos
            control={control}
            name="photos"
            label="Branch photos"
            hint={`Up to ${MAX_BRANCH_PHOTOS}. The first one is your cover. Tap a photo to move, view or remove it.`}
            maxCount={MAX_BRANCH_PHOTOS}
          />
        </Card>
      )}
    />
  );
}
