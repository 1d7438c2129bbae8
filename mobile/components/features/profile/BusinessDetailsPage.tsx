import { type BusinessProfile, businessProfileSchema } from '@rumfa/contract/businesses/profile';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { CATEGORY_OPTIONS } from '@/components/shared/businesses/category-options';
import { ProfileEditor } from '@/components/shared/businesses/ProfileEditor';
import { FormChips } from '@/components/shared/form/FormChips';
import { FormText } from '@/components/shared/form/FormText';
import { PhotoGrid } from '@/components/shared/media/PhotoGrid';
import { QueryFallback } from '@/components/shared/QueryFallback';
import { StackPage } from '@/components/shared/StackPage';
import { Card } from '@/components/ui/Card';
import { useWorkplace } from '@/hooks/use-workplace';
import { useBusinessDetail, useBusinessUpdate } from '@/lib/endpoints/businesses';

const TITLE = 'Business details';

function BusinessDetailsFields({ control }: { control: Control<BusinessProfile> }): ReactNode {
  const {
    field: { value: logoUri, onChange: setLogoUri },
    fieldState,
  } = useController({ control, name: 'logoUrl' });
  return (
    <Card>
      <PhotoGrid
        label="Logo"
        hint={
          logoUri ? 'Tap the logo to remove it and add another.' : 'A square picture looks best.'
        }
        maxCount={1}
        uris={logoUri ? [logoUri] : []}
        error={fieldState.error?.message}
        onChange={([uri]) => setLogoUri(uri ?? null)}
      />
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
        hint="Customers see these details at all your branches."
        multiline
      />
    </Card>
  );
}

export function BusinessDetailsPage(): ReactNode {
  const { businessId } = useWorkplace();
  const businessQuery = useBusinessDetail({ businessId });
  const businessUpdate = useBusinessUpdate();

  if (!businessQuery.data) {
    return (
      <StackPage title={TITLE}>
        <QueryFallback query={businessQuery} />
      </StackPage>
    );
  }
  const { logoUrl, name, category, description } = businessQuery.data;
  return (
    <ProfileEditor
      key={businessId}
      title={TITLE}
      schema={businessProfileSchema}
      savedValues={{ logoUrl, name, category, description }}
      renderFields={(control) => <BusinessDetailsFields control={control} />}
      onSave={(body, onError) => businessUpdate.mutate({ businessId, body }, onError)}
    />
  );
}
