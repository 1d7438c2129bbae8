import { type BusinessProfile, businessProfileSchema } from '@rumfa/contract/businesses/profile';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';

import { BusinessIdentityFields } from '@/components/shared/businesses/BusinessIdentityFields';
import { ProfileEditor } from '@/components/shared/businesses/ProfileEditor';
import { FallbackPage } from '@/components/shared/FallbackPage';
import { PhotoGrid } from '@/components/shared/media/PhotoGrid';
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
      <BusinessIdentityFields
        control={control}
        descriptionHint="Customers see these details at all your branches."
      />
    </Card>
  );
}

export function BusinessDetailsPage(): ReactNode {
  const { businessId } = useWorkplace();
  const businessQuery = useBusinessDetail({ businessId });
  const businessUpdate = useBusinessUpdate();

  if (!businessQuery.data) {
    return <FallbackPage title={TITLE} query={businessQuery} />;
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
