import { zodResolver } from '@hookform/resolvers/zod';
import {
  CATEGORY_NAMES,
  categorySchema,
  newBusinessSchema,
} from '@rumfa/contract/businesses/schemas';
import { formatPhone } from '@rumfa/contract/core/contact';
import type { ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { FormChips } from '@/components/shared/form/FormChips';
import { FormText } from '@/components/shared/form/FormText';
import { LocationFields } from '@/components/shared/location/LocationFields';
import { OnboardingStep } from '@/components/shared/OnboardingStep';
import { SignOutSheet } from '@/components/shared/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Section';
import { useDisclosure } from '@/hooks/use-disclosure';
import { useRequestId } from '@/hooks/use-request-id';
import { useAccount } from '@/hooks/use-workplace';
import { useBusinessCreate } from '@/lib/endpoints/businesses';
import { createFormErrorHandler, showValidationToast } from '@/lib/forms';

const CATEGORY_OPTIONS = categorySchema.options.map((value) => ({
  value,
  label: CATEGORY_NAMES[value],
}));

export function CreateBusinessPage(): ReactNode {
  const { user } = useAccount();
  const businessCreate = useBusinessCreate();
  const signOutSheet = useDisclosure();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(newBusinessSchema),
    defaultValues: {
      id: useRequestId(),
      name: '',
      description: '',
      phone: user.phone ? formatPhone(user.phone) : '',
      location: { area: '', address: '' },
    },
  });
  const createBusiness = handleSubmit(
    (body) => businessCreate.mutate({ body }, createFormErrorHandler(setError)),
    showValidationToast,
  );

  return (
    <OnboardingStep
      title="Create your business"
      subtitle="This is what customers will see. You can change it later."
      backLabel="Sign out"
      onBack={signOutSheet.open}
    >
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
        <Controller
          control={control}
          name="location"
          render={({ field, formState }) => (
            <LocationFields
              value={field.value}
              errors={formState.errors.location}
              onChange={field.onChange}
            />
          )}
        />
      </Section>
      <Button
        label="Create business"
        className="mt-2"
        isLoading={businessCreate.isPending}
        onPress={createBusiness}
      />
      {signOutSheet.isOpen && <SignOutSheet onClose={signOutSheet.close} />}
    </OnboardingStep>
  );
}
