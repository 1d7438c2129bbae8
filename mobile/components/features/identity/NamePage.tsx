import { zodResolver } from '@hookform/resolvers/zod';
import { identityEndpoints } from '@rumfa/contract/identity/endpoints';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { FormText } from '@/components/shared/form/FormText';
import { OnboardingStep } from '@/components/shared/OnboardingStep';
import { Button } from '@/components/ui/Button';
import { useUserRename } from '@/lib/endpoints/identity';
import { signOut } from '@/lib/store/end-session';
import { useAppDispatch } from '@/lib/store/store-hooks';

export function NamePage(): ReactNode {
  const dispatch = useAppDispatch();
  const userRename = useUserRename();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(identityEndpoints.userRename.body),
    defaultValues: { name: '' },
  });
  const saveName = handleSubmit((body) => userRename.mutate({ body }));

  return (
    <OnboardingStep
      title="What is your name?"
      subtitle="Your team sees it beside the orders that you handle."
      backLabel="Sign out"
      onBack={() => dispatch(signOut())}
    >
      <FormText
        control={control}
        name="name"
        label="Your name"
        shape="pill"
        icon="person-outline"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => saveName()}
      />
      <Button label="Continue" isLoading={userRename.isPending} onPress={saveName} />
    </OnboardingStep>
  );
}
